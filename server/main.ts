import { setTimeout as sleep } from "node:timers/promises"
import { parseConfig } from "server/config"
import { createServer } from "server/createServer"

const startServer = async (): Promise<void> => {
    const config = parseConfig(process.env)
    const shutdown = new AbortController()
    const server = await createServer(config, { shutdownSignal: shutdown.signal })

    const stopServer = async (): Promise<void> => {
        shutdown.abort()
        await sleep(config.shutdownDelayMs)
        await server.close()
        server.log.info("Server stopped")
        // A maker call that outlived its request would delay a natural exit.
        process.exit(0)
    }

    process.once("SIGTERM", stopServer)
    process.once("SIGINT", stopServer)
    await server.listen({ host: config.host, port: config.port })
}

startServer().catch((error: Error) => {
    console.error(error.message)
    process.exit(1)
})
