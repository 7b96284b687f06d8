import { decodeHex } from "__tests__/support/backendWireVectors"
import { CONTROL_VECTORS } from "__tests__/support/controlVectors"
import { decodeProgress } from "server/polestar/commands/commandProgress"
import { SetAmpLimitResponseSchema } from "server/polestar/generated/amp_limit_pb"
import { OverrideResponseSchema } from "server/polestar/generated/charge_now_pb"
import { SetChargeTimerResponseSchema } from "server/polestar/generated/charge_timer_pb"
import { DeleteTimerResponseSchema, SetTimersResponseSchema } from "server/polestar/generated/climate_timer_pb"

test.each([
    ["setChargeTimerSuccessResponse", "sent", SetChargeTimerResponseSchema],
    ["setChargeTimerValidationErrorResponse", "sent", SetChargeTimerResponseSchema],
    ["startOverrideSuccessResponse", "sent", OverrideResponseSchema],
    ["startOverrideValidationErrorResponse", "failed", OverrideResponseSchema],
    ["setAmpLimitSuccessResponse", "sent", SetAmpLimitResponseSchema],
    ["setAmpLimitCarOfflineResponse", "failed", SetAmpLimitResponseSchema],
    ["setClimateTimersSyncedResponse", "sent", SetTimersResponseSchema],
    ["deleteClimateTimerAcceptedResponse", "sent", DeleteTimerResponseSchema],
    ["deleteClimateTimerStatusOmittedResponse", "failed", DeleteTimerResponseSchema]
])("%s leaves the command %s", (vector, status, schema) => {
    expect(decodeProgress(decodeHex(schema, CONTROL_VECTORS[vector])).status).toBe(status)
})
