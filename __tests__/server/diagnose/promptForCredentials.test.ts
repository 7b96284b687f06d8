import { PassThrough } from "node:stream"
import { promptForCredentials } from "server/diagnose/promptForCredentials"

const enterText = async (text, { isTTY = true } = {}) => {
    const input = Object.assign(new PassThrough(), { isTTY })
    const output = new PassThrough()
    const credentials = promptForCredentials(input, output)

    input.end(text)

    return { credentials: await credentials, outputText: String(output.read()) }
}

describe("promptForCredentials", () => {
    it("echoes the username but not the password", async () => {
        const { outputText } = await enterText("owner@example.com\rsecret\r")

        expect(outputText).toMatch(/owner@example\.com\s+Password \(not shown\): \n$/)
    })

    it("normalizes the username and keeps the password as typed", async () => {
        const { credentials } = await enterText(" Owner@Example.com \r sécret \r")

        expect(credentials).toEqual({ email: "owner@example.com", password: " sécret " })
    })

    it("reads a pipe with CRLF and no final line ending", async () => {
        const { credentials } = await enterText("owner@example.com\r\nsecret", { isTTY: false })

        expect(credentials).toEqual({ email: "owner@example.com", password: "secret" })
    })

    it("names an invalid username", async () => {
        await expect(enterText("owner\rsecret\r")).rejects.toThrow("email: Invalid email address or mobile number")
    })

    it("rejects after Ctrl-C in the password", async () => {
        await expect(enterText("owner@example.com\rsec\x03")).rejects.toThrow("No password was entered")
    })
})
