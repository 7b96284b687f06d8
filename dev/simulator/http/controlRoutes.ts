import { commandBehaviorSchema, faultSchema } from "dev/simulator/faults"
import { SimulatorControl } from "dev/simulator/SimulatorControl"
import { FastifyInstance } from "fastify"
import { validatorCompiler, ZodTypeProvider } from "fastify-type-provider-zod"
import { carReadingsSchema } from "models/carState"
import { isoTimeSchema } from "models/time"
import { z } from "zod"

const carParamsSchema = z.object({ vin: z.string() })
const carChangesSchema = z.strictObject({ ...carReadingsSchema.shape, reportedAt: isoTimeSchema.transform(Date.parse) }).partial()
const connectionSchema = z.strictObject({ isOnline: z.boolean() })
const tokenParamsSchema = z.object({ kind: z.enum(["access", "refresh"]) })

const SUCCESS_RESPONSE = { ok: true }

/** Exposes `control` over HTTP. dev/README.md lists the routes. */
export const addControlRoutes = (server: FastifyInstance, control: SimulatorControl): void => {
    const routes = server.setValidatorCompiler(validatorCompiler).withTypeProvider<ZodTypeProvider>()

    routes.get("/control/cars/:vin", { schema: { params: carParamsSchema } }, async ({ params }) => control.getCar(params.vin).readings)

    routes.patch("/control/cars/:vin", { schema: { params: carParamsSchema, body: carChangesSchema } }, async ({ params, body }) => {
        const { reportedAt, ...changes } = body

        control.updateCar(params.vin, changes, reportedAt)

        return SUCCESS_RESPONSE
    })

    routes.put("/control/cars/:vin/connection", { schema: { params: carParamsSchema, body: connectionSchema } }, async ({ params, body }) => {
        control.getCar(params.vin).setOnline(body.isOnline)

        return SUCCESS_RESPONSE
    })

    routes.post("/control/faults", { schema: { body: faultSchema } }, async ({ body }) => {
        control.addFault(body)

        return SUCCESS_RESPONSE
    })

    routes.delete("/control/faults", async () => {
        control.clearFaults()

        return SUCCESS_RESPONSE
    })

    routes.put("/control/command-behavior", { schema: { body: commandBehaviorSchema.partial() } }, async ({ body }) => {
        control.setCommandBehavior(body)

        return SUCCESS_RESPONSE
    })

    routes.delete("/control/streams", async () => {
        control.dropStreams()

        return SUCCESS_RESPONSE
    })

    routes.delete("/control/tokens/:kind", { schema: { params: tokenParamsSchema } }, async ({ params }) => {
        control.expireTokens(params.kind)

        return SUCCESS_RESPONSE
    })

    routes.get("/control/activity", async () => ({ calls: control.calls, commands: control.commands, openStreamCount: control.openStreams.size }))
}
