import { DEV_ENCRYPTION_KEY } from "dev/server/startBackend"
import { spawn } from "node:child_process"
import { once } from "node:events"
import path from "node:path"
import { createInterface } from "node:readline"

const SERVER_DIRECTORY = path.join(__dirname, "..", "..", "server")

export interface ServerProcess {
    url: string
    pid: number
    /** Everything that the process has written to standard output and standard error. */
    outputLines: string[]
    /** Sends SIGTERM and resolves with the exit code. */
    stop(): Promise<number | null>
}

/** Runs the production entry point in its own process, on a free port. Rejects with its output if it exits before it listens. */
export const spawnServer = async (environment: Record<string, string>): Promise<ServerProcess> => {
    // It inherits no variables and reads no .env file, so it can never reach the real maker.
    const child = spawn(process.execPath, ["--require", "tsx/cjs", "main.ts"], {
        cwd: SERVER_DIRECTORY,
        env: { PORT: "0", TOKEN_ENCRYPTION_KEY: DEV_ENCRYPTION_KEY, ...environment }
    })
    const exitCode = once(child, "close").then(() => child.exitCode)
    const outputLines: string[] = []

    const url = await new Promise<string>((resolve, reject) => {
        for (const input of [child.stdout, child.stderr]) {
            createInterface({ input }).on("line", (line) => {
                const listeningUrl = line.match(/Server listening at ([^"]+)/)?.[1]

                outputLines.push(line)

                if (listeningUrl) {
                    resolve(listeningUrl)
                }
            })
        }

        exitCode.then((code) => reject(new Error(`The server exited with code ${code}:\n${outputLines.join("\n")}`)), reject)
    })

    const stop = (): Promise<number | null> => {
        child.kill("SIGTERM")

        return exitCode
    }

    return { url, pid: Number(child.pid), outputLines, stop }
}
