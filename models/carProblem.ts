import { CarState } from "models/carState"
import { OPENING_FIELDS } from "models/carStatus"
import { hasReachedLimit, isChargeIdle } from "models/chargeTiming"
import { Wheel, WHEELS } from "models/tyres"

const UNSECURED_PARTS = ["lock", ...OPENING_FIELDS] as const
const LOW_TYRE_WARNINGS = ["low", "veryLow"] as const

/** Something that a car's readings can show and that needs the owner. `id` is stored. */
export type CarProblem = { id: string } & (
    | { type: "chargeStopped" | "chargeFault" | "scheduleTooShort" }
    | { type: "unsecured"; part: (typeof UNSECURED_PARTS)[number] }
    | { type: "lowTyre"; wheel: Wheel; warning: (typeof LOW_TYRE_WARNINGS)[number] }
)

export const CAR_PROBLEMS: CarProblem[] = [
    { id: "chargeStopped", type: "chargeStopped" },
    { id: "chargeFault", type: "chargeFault" },
    { id: "scheduleTooShort", type: "scheduleTooShort" },
    ...UNSECURED_PARTS.map((part): CarProblem => ({ id: part, type: "unsecured", part })),
    ...WHEELS.flatMap((wheel) => LOW_TYRE_WARNINGS.map((warning): CarProblem => ({ id: `${warning}-${wheel}`, type: "lowTyre", wheel, warning })))
]

/** Returns whether `state` shows `problem`, or `null` when a reading that decides it is unknown. */
export const isProblemShown = (problem: CarProblem, state: CarState, wasRapidCharging: boolean): boolean | null => {
    const { chargeState, isDriving, isScheduleTooShort, locked, tyres } = state

    switch (problem.type) {
        case "chargeStopped":
            return chargeState === null ? null : wasRapidCharging && isChargeIdle(state) && !hasReachedLimit(state)
        case "chargeFault":
            return chargeState === null ? null : chargeState === "fault"
        case "scheduleTooShort":
            // The car says this only while it waits, so the end of the window must not start a second event.
            return chargeState === "charging" ? null : chargeState !== "disconnected" && isScheduleTooShort
        case "unsecured": {
            const isUnlocked = locked === null ? null : !locked
            const isUnsecured = problem.part === "lock" ? isUnlocked : state[problem.part]

            return isUnsecured && (isDriving === null ? null : !isDriving)
        }
        case "lowTyre": {
            const warning = tyres?.[problem.wheel].warning ?? "unknown"

            // A very low tyre is low too, so that a rise to "low" is no new event.
            return warning === "unknown" ? null : warning === problem.warning || warning === "veryLow"
        }
    }
}
