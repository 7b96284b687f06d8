import { create } from "@bufbuild/protobuf"
import { decodeHex, WIRE_VECTORS } from "__tests__/support/backendWireVectors"
import { decodeProgress } from "server/polestar/commands/commandProgress"
import { InvocationResponseSchema, InvocationStatus } from "server/polestar/generated/invocation_pb"
import { SetTargetSocResponseSchema } from "server/polestar/generated/target_soc_pb"

describe("decodeProgress", () => {
    it.each([
        ["lockSentResponse", { status: "sent" }, InvocationResponseSchema],
        ["lockDeliveredResponse", { status: "sent", isDelivered: true }, InvocationResponseSchema],
        ["lockSuccessResponse", { status: "confirmed", isDelivered: true }, InvocationResponseSchema],
        ["lockCarOfflineResponse", { status: "failed", error: "carOffline" }, InvocationResponseSchema],
        ["lockStatusOmittedResponse", { status: "failed", error: "commandRejected" }, InvocationResponseSchema],
        ["setTargetSocSyncedResponse", { status: "sent", isDelivered: true }, SetTargetSocResponseSchema]
    ])("reads %s as %j", (vectorName, expected, schema) => {
        expect(decodeProgress(decodeHex(schema, WIRE_VECTORS[vectorName]))).toEqual(expected)
    })

    it("does not fail a command whose response timed out", () => {
        expect(decodeProgress(create(InvocationResponseSchema, { response: { status: InvocationStatus.RESPONSE_TIMEOUT } }))).toEqual({
            status: "sent"
        })
    })

    it("ignores an unknown status", () => {
        expect(decodeProgress(create(InvocationResponseSchema, { response: { status: 42 } }))).toBeUndefined()
    })
})
