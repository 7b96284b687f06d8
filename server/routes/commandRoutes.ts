import { FastifyPluginAsyncZod } from "fastify-type-provider-zod"
import { commandRequestSchema, commandResultSchema, MAX_RESULT_WAIT_MS } from "models/command"
import { carParamsSchema, commandParamsSchema } from "server/routes/parameters"
import { RouteDependencies } from "server/routes/RouteDependencies"
import { ServerError } from "server/ServerError"
import { z } from "zod"

const resultQuerySchema = z.object({ waitMs: z.coerce.number().int().min(0).max(MAX_RESULT_WAIT_MS).default(0) })

export const addCommandRoutes: FastifyPluginAsyncZod<RouteDependencies> = async (server, { commands, sessions, tasks }) => {
    server.post(
        "/cars/:vin/commands",
        { schema: { params: carParamsSchema, body: commandRequestSchema, response: { 202: commandResultSchema } } },
        async (request, reply) => {
            const { session, params, body } = request

            // Unlike a read, a command does not proceed while the session's end cannot be checked.
            await sessions.assertNotEnded(session.sessionId)

            // The command continues if its client disconnects.
            const result = await tasks.trackTask(commands.submitCommand(session, params.vin, body))

            return reply.status(202).send(result)
        }
    )

    server.get(
        "/cars/:vin/commands/:id",
        { schema: { params: commandParamsSchema, querystring: resultQuerySchema, response: { 200: commandResultSchema } } },
        async ({ session, params, query }) => {
            const result = await commands.waitForResult(session.accountId, params.vin, params.id, query.waitMs)

            if (result === undefined) {
                throw new ServerError("commandNotFound", "This car has no recent command with this id")
            }

            return result
        }
    )
}
