import { Credentials, credentialsSchema } from "models/auth"
import { createInterface } from "node:readline"
import { Readable, Writable } from "node:stream"

/** Reads two lines, from a terminal or a pipe. The second, the password, is not echoed. */
export const promptForCredentials = async (input: Readable & { isTTY?: boolean }, output: Writable): Promise<Credentials> => {
    let isEchoEnabled = true
    const echo = new Writable({
        write: (chunk, _encoding, onWritten) => {
            if (isEchoEnabled) {
                output.write(chunk)
            }

            onWritten()
        }
    })
    const reader = createInterface({ input, output: echo, terminal: input.isTTY, historySize: 0, prompt: "Email or mobile number: " })
    const lines: string[] = []

    // A synchronous listener, because a paste can hold both lines.
    reader.once("line", () => {
        isEchoEnabled = false
        output.write("Password (not shown): ")
    })
    reader.prompt()

    for await (const line of reader) {
        lines.push(line)

        if (lines.length === 2) {
            break
        }
    }

    reader.close()
    output.write("\n")

    const [email, password] = lines

    if (!password) {
        throw new Error("No password was entered")
    }

    const { data: credentials, error } = credentialsSchema.safeParse({ email, password })

    if (error) {
        throw new Error(error.issues.map(({ path, message }) => `${path.join(".")}: ${message}`).join("\n"))
    }

    return credentials
}
