import { spawnServer } from "dev/server/spawnServer"
import { startBackend } from "dev/server/startBackend"
import { startSimulator } from "dev/simulator/startSimulator"
import { TEST_LOGINS } from "dev/testLogins"
import { STATE_GROUPS } from "models/carState"
import { randomUUID } from "node:crypto"
import { once } from "node:events"
import { mkdtemp, rm, writeFile } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { setTimeout as sleep } from "node:timers/promises"
import { WebSocket } from "ws"

const WAIT_TIMEOUT_MS = 20_000
const POLL_INTERVAL_MS = 10

const cleanUpTasks = []

afterEach(() => Promise.all(cleanUpTasks.splice(0).map((cleanUp) => cleanUp())))

export const cleanUpAfterTest = (cleanUp) => cleanUpTasks.push(cleanUp)

/** Polls `getValue` and resolves with its first truthy result. */
export const waitUntil = async (getValue) => {
    const deadline = performance.now() + WAIT_TIMEOUT_MS

    while (performance.now() < deadline) {
        const value = await getValue()

        if (value) {
            return value
        }

        await sleep(POLL_INTERVAL_MS)
    }

    throw new Error(`No truthy result within ${WAIT_TIMEOUT_MS} ms from ${getValue}`)
}

/** Repeats `runAssertion` until it passes. At the timeout, rejects with its last error. */
export const waitForAssertion = async (runAssertion) => {
    const deadline = performance.now() + WAIT_TIMEOUT_MS

    while (true) {
        try {
            return await runAssertion()
        } catch (error) {
            if (performance.now() >= deadline) {
                throw error
            }
        }

        await sleep(POLL_INTERVAL_MS)
    }
}

/** Returns the path of a file that exists until the test ends. */
export const writeTemporaryFile = async (content) => {
    const directory = await mkdtemp(join(tmpdir(), "ursa-test-"))
    const filePath = join(directory, "content")

    cleanUpAfterTest(() => rm(directory, { recursive: true }))
    await writeFile(filePath, content)

    return filePath
}

export const createCommand = (type, params) => ({ id: randomUUID(), createdAt: new Date().toISOString(), type, params })

/** Matches an error response in `toMatchObject`. */
export const matchError = (status, code) => ({ status, body: { code } })

/** A string `body` is sent unchanged. */
export const sendRequest = async (method, url, { body, headers } = {}) => {
    const response = await fetch(url, {
        method,
        headers: { ...(body !== undefined && { "content-type": "application/json" }), ...headers },
        body: typeof body === "string" ? body : JSON.stringify(body)
    })
    const text = await response.text()

    return { status: response.status, headers: response.headers, body: text ? JSON.parse(text) : undefined }
}

export const openSocket = async (url, options) => {
    const socket = new WebSocket(url, options)
    const messages = []
    const closeEvent = new Promise((resolve) => socket.on("close", (code, reason) => resolve({ code, reason: String(reason) })))
    const getStates = () => messages.filter(({ type }) => type === "state").map(({ state }) => state)

    socket.on("message", (data) => messages.push(JSON.parse(data)))
    cleanUpAfterTest(() => socket.terminate())
    await once(socket, "open")

    return { socket, messages, closeEvent, getStates }
}

/** Calls the API with `tokens`, as a phone would. */
export const createClient = (serverUrl, tokens) => {
    const callApi = (method, path, body) =>
        sendRequest(method, serverUrl + path, { body, headers: { authorization: `Bearer ${tokens.accessToken}` } })
    const getCommandResult = (vin, id) => callApi("GET", `/cars/${vin}/commands/${id}`)

    const connectLiveSocket = async (vin, options) => {
        const live = await openSocket(`${serverUrl}/cars/${vin}/live`, options)

        live.socket.send(JSON.stringify({ type: "auth", accessToken: tokens.accessToken }))

        return live
    }

    return {
        tokens,
        callApi,
        getCommandResult,
        connectLiveSocket,
        refreshTokens: () => callApi("POST", "/auth/refresh", { refreshToken: tokens.refreshToken }),
        signOut: () => callApi("POST", "/auth/sign-out", { refreshToken: tokens.refreshToken }),
        getCars: () => callApi("GET", "/cars"),
        getState: (vin, query = "") => callApi("GET", `/cars/${vin}/state${query}`),
        sendCommand: (vin, command) => callApi("POST", `/cars/${vin}/commands`, command),
        waitForCommandResult: (vin, id, isExpected) =>
            waitUntil(async () => {
                const { body } = await getCommandResult(vin, id)

                return isExpected(body) ? body : undefined
            }),
        /** Resolves when the first report of every state group has arrived. */
        openLiveStream: async (vin) => {
            const live = await connectLiveSocket(vin)

            await waitUntil(() => live.getStates().length >= STATE_GROUPS.length)

            return live
        }
    }
}

export const requestSignIn = (serverUrl, body, headers) => sendRequest("POST", `${serverUrl}/auth/sign-in`, { body, headers })

export const signIn = async (serverUrl, credentials = TEST_LOGINS.owner) => {
    const { status, body } = await requestSignIn(serverUrl, credentials)

    expect(status).toBe(200)

    return createClient(serverUrl, body)
}

/** Starts the simulator and the server for one test. Commands take effect at once. */
export const startTestBackend = async (options) => {
    const backend = await startBackend(options)

    cleanUpAfterTest(backend.close)
    backend.control.setCommandBehavior({ delayMs: 0 })

    return backend
}

export const startSignedIn = async (options) => {
    const backend = await startTestBackend(options)

    return { ...backend, owner: await signIn(backend.serverUrl) }
}

/** Signs in on a second backend, whose tokens are valid on both, so that a short timeout in `timings` cannot fail the sign-in. */
export const startWithShortTimeouts = async (timings, options) => {
    const { tokens } = (await startSignedIn()).owner
    const backend = await startTestBackend({ ...options, timings })

    return { ...backend, owner: createClient(backend.serverUrl, tokens) }
}

/** Starts the simulator, and the production entry point in a process of its own. */
export const startServerProcess = async ({ environment, tls } = {}) => {
    const { control, serverEnvironment, close } = await startSimulator({ tls })

    cleanUpAfterTest(close)

    const server = await spawnServer({ ...serverEnvironment, ...environment })

    cleanUpAfterTest(server.stop)

    return { server, control }
}
