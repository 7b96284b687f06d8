import { FastifyPluginAsyncZod } from "fastify-type-provider-zod"
import { carListSchema } from "models/car"
import { carStateUpdateSchema } from "models/carState"
import { stationListSchema } from "models/station"
import { countRead } from "server/rateLimits/countRequest"
import { carParamsSchema, stateQuerySchema, stationQuerySchema } from "server/routes/parameters"
import { RouteDependencies } from "server/routes/RouteDependencies"
import { ServerError } from "server/ServerError"

export const addCarRoutes: FastifyPluginAsyncZod<RouteDependencies> = async (server, { polestar, sharedState, stationIndex }) => {
    const config = { allowsBackgroundToken: true }

    server.get("/cars", { config, schema: { response: { 200: carListSchema } } }, async ({ session }) => {
        await countRead(sharedState, session)

        return { cars: await polestar.cars.listCars(session) }
    })

    server.get(
        "/cars/:vin/state",
        { config, schema: { params: carParamsSchema, querystring: stateQuerySchema, response: { 200: carStateUpdateSchema } } },
        async ({ session, params, query }) => {
            await countRead(sharedState, session, params.vin)

            return polestar.stateReader.readState(session, params.vin, query.groups)
        }
    )

    // Stations are public data, so this route makes no maker call to check that the car is the account's.
    server.get(
        "/cars/:vin/stations",
        { schema: { params: carParamsSchema, querystring: stationQuerySchema, response: { 200: stationListSchema } } },
        async ({ query }) => {
            if (stationIndex === undefined) {
                throw new ServerError("stationsNotConfigured", "STATIONS_FILE is not set")
            }

            return stationIndex.findNearestStations(query, query.minPowerKw)
        }
    )
}
