import { DEV_PORTS } from "dev/server/ports"
import { startBackend } from "dev/server/startBackend"
import { TEST_LOGINS } from "dev/testLogins"
import { SECOND_MS } from "models/time"

const CAR_UPDATE_INTERVAL_MS = 5 * SECOND_MS

const startDevBackend = async (): Promise<void> => {
    const { serverUrl, simulatorUrl, control } = await startBackend({
        serverPort: DEV_PORTS.server,
        simulatorPort: DEV_PORTS.simulator,
        environment: { HOST: process.env.DEV_SERVER_HOST ?? "" },
        logStream: process.stdout
    })

    setInterval(() => control.advanceCars(CAR_UPDATE_INTERVAL_MS), CAR_UPDATE_INTERVAL_MS)

    console.log(`
  Preview     http://127.0.0.1:${DEV_PORTS.preview}/
  Test login  ${TEST_LOGINS.owner.email} / ${TEST_LOGINS.owner.password}

  Server      ${serverUrl}
  Simulator   ${simulatorUrl} (see dev/README.md)
  Metro       http://127.0.0.1:${DEV_PORTS.metro}

  Ctrl-C stops everything.
`)
}

startDevBackend().catch((error: Error) => {
    console.error(error.message)
    process.exit(1)
})
