import { startBackend } from "dev/server/startBackend"
import { TEST_LOGINS } from "dev/testLogins"
import { execFileSync, spawn } from "node:child_process"
import { once } from "node:events"
import { createServer } from "node:net"
import { setTimeout as delay } from "node:timers/promises"
import { chromium } from "playwright-core"

const START_ATTEMPT_COUNT = 120

let metro, metroExit, browser, previewUrl, backend, context

const findFreePort = async () => {
    const server = createServer().listen(0, "127.0.0.1")
    await once(server, "listening")
    const { port } = server.address()
    await once(server.close(), "close")

    return port
}

const waitUntilServing = async (url) => {
    for (let attempt = 0; attempt < START_ATTEMPT_COUNT; attempt++) {
        if (await fetch(url).catch(() => null)) {
            return
        }

        await delay(500)
    }

    throw new Error(`Metro did not answer at ${url}`)
}

beforeAll(async () => {
    const port = await findFreePort()

    previewUrl = `http://127.0.0.1:${port}/`
    metro = spawn("node_modules/.bin/metro", ["serve", "--config", "dev/preview/metro.config.js", "--host", "127.0.0.1", "--port", String(port)], {
        stdio: ["ignore", "ignore", "inherit"]
    })
    metroExit = once(metro, "exit")
    browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH ?? execFileSync("which", ["chromium"], { encoding: "utf8" }).trim() })
    await waitUntilServing(previewUrl)
})

afterEach(() => Promise.all([context?.close(), backend?.close()]))

afterAll(async () => {
    metro?.kill()
    await Promise.all([metroExit, browser?.close()])
})

/** Opens a fresh install in Chromium, against its own server and simulator, and signs in. */
export const signInToPreview = async ({ email, password } = TEST_LOGINS.owner) => {
    backend = await startBackend()
    context = await browser.newContext({ viewport: { width: 390, height: 844 } })
    const page = await context.newPage()

    await page.goto(`${previewUrl}?serverPort=${new URL(backend.serverUrl).port}`, { timeout: 240_000 })
    await page.getByRole("button", { name: "Done" }).click()
    await page.getByLabel("Email").fill(email)
    await page.getByLabel("Password", { exact: true }).fill(password)
    await page.getByRole("button", { name: "Sign in" }).click()

    return { page, control: backend.control }
}
