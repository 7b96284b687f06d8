import { MakerCall } from "server/polestar/MakerCallMonitor"
import { toServerError } from "server/ServerError"

const METHOD_COLUMN_WIDTH = 32
const OUTCOME_COLUMN_WIDTH = 22
const PRESENCES = ["present", "unknown", "absent"] as const

const getPresence = (value: unknown): (typeof PRESENCES)[number] => {
    if (value === undefined) {
        return "absent"
    }

    return value === null ? "unknown" : "present"
}

/** Writes the names of calls and fields, and never a field's value. */
export class DiagnosticReport {
    /** A refusal is no failure: it means that the car lacks the group. */
    hasFailure = false

    constructor(private readonly writeLine: (line: string) => void) {}

    addHeading(heading: string): void {
        this.writeLine(`\n${heading}`)
    }

    addCall({ method, outcome, durationMs }: MakerCall): void {
        this.hasFailure ||= outcome !== "ok" && outcome !== "refused"
        this.writeLine(`  ${method.padEnd(METHOD_COLUMN_WIDTH)}${outcome.padEnd(OUTCOME_COLUMN_WIDTH)}${Math.round(durationMs)} ms`)
    }

    addFields(fields: object): void {
        for (const presence of PRESENCES) {
            const names = Object.entries(fields).flatMap(([name, value]) => (getPresence(value) === presence ? [name] : []))

            if (names.length > 0) {
                this.addDetail(`${presence}: ${names.join(", ")}`)
            }
        }
    }

    /** Only a `ServerError`'s message is free of personal values. */
    addError(error: unknown): undefined {
        this.addDetail(toServerError(error).message)
    }

    addDetail(detail: string): void {
        this.writeLine(`    ${detail}`)
    }
}
