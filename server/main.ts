import { once } from "node:events"
import { setTimeout as sleep } from "node:timers/promises"
import { parseConfig } from "server/config"
import { createServer } from "server/createServer"

const runServer = async (): Promise<void> => {
    const config = parseConfig(process.env)
    const shutdown = new AbortController()
    const shutdownRequest = once(shutdown.signal, "abort")
    const server = await createServer(config, { shutdownSignal: shutdown.signal })

    // A signal to the process group arrives again from npm, and would end a process that has no listener left.
    process.on("SIGTERM", () => shutdown.abort())
    process.on("SIGINT", () => shutdown.abort())
    await server.listen({ host: config.host, port: config.port })

    await shutdownRequest
    server.log.info("Server stopping")
    await sleep(config.shutdownDelayMs)
    await server.close()
    server.log.info("Server stopped")
    // A maker call that outlived its request would delay a natural exit.
    process.exit(0)
}

runServer().catch((error: Error) => {
    console.error(error.message)
    process.exit(1)
})
