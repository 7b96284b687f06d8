import { CallTarget, DEFAULT_RETRY_AFTER_S, waitForDelay } from "dev/simulator/faults"
import { SimulatorControl } from "dev/simulator/SimulatorControl"
import { FastifyReply, FastifyRequest, RouteGenericInterface } from "fastify"

/** Returns a `preHandler` hook that records the call and lets a fault answer instead of the route. */
export const applyFaults =
    <Route extends RouteGenericInterface>(control: SimulatorControl, getTarget: (request: FastifyRequest<Route>) => CallTarget) =>
    async (request: FastifyRequest<Route>, reply: FastifyReply): Promise<unknown> => {
        const fault = control.recordCall({ target: getTarget(request), method: `${request.method} ${request.routeOptions.url}` })

        await waitForDelay(fault)

        switch (fault?.response) {
            case "unavailable":
                return reply.status(503).send()
            case "refuse":
                return reply.status(403).send()
            case "rateLimit":
                return reply
                    .status(429)
                    .header("retry-after", fault.retryAfterS ?? DEFAULT_RETRY_AFTER_S)
                    .send()
            case "reset":
                return reply.hijack().raw.destroy()
            case "ignore":
                reply.hijack()
                return undefined
            case undefined:
                return undefined
        }
    }
