import { PAINTS } from "dev/car/definitions"
import { IMAGE_API_KEY, WEB_CLIENT } from "dev/simulator/clients"
import { applyFaults } from "dev/simulator/http/applyFaults"
import { SimulatorControl } from "dev/simulator/SimulatorControl"
import { FastifyInstance } from "fastify"
import { readFile } from "node:fs/promises"
import path from "node:path"

/** The maker's product codes can contain spaces. */
const toProductCode = (paint: string): string => `SIM  ${paint}`

/** The two GraphQL queries that lead to a car's image, and the images. */
export const addImageRoutes = (server: FastifyInstance, control: SimulatorControl): void => {
    const options = { preHandler: applyFaults(control, () => "images") }

    server.post("/mystar-v2/", options, async (request) => {
        const grant = control.tokens.findBearerGrant(request.headers.authorization)

        if (grant?.clientId !== WEB_CLIENT.clientId) {
            return { data: null, errors: [{ message: "UnauthorizedException", extensions: { code: "UNAUTHENTICATED" } }] }
        }

        const cars = control.findAccount(grant.email)?.cars ?? []
        const getConsumerCarsV2 = cars.map(({ vin, paint }) => ({
            vin,
            pno34: paint ? toProductCode(paint) : null,
            structureWeek: "202420",
            modelYear: "2025"
        }))

        return { data: { getConsumerCarsV2 } }
    })

    server.post<{ Body: { variables: { pno34: string } } }>("/mystar-public/", options, async ({ headers, body }, reply) => {
        if (headers["x-api-key"] !== IMAGE_API_KEY) {
            return reply.status(401).send({ errors: [{ message: "UnauthorizedException" }] })
        }

        const paint = PAINTS.find((candidate) => toProductCode(candidate) === body.variables.pno34)

        return { data: { getCarImages: { transparent: paint ? [{ url: `${server.listeningOrigin}/images/${paint}.png`, angle: 0 }] : [] } } }
    })

    for (const paint of PAINTS) {
        server.get(`/images/${paint}.png`, async (_request, reply) =>
            reply.type("image/png").send(await readFile(path.join(__dirname, "..", "images", `${paint}.png`)))
        )
    }
}
