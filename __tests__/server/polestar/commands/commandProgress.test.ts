import { create, fromBinary } from "@bufbuild/protobuf"
import { decodeHex, WIRE_VECTORS } from "__tests__/support/backendWireVectors"
import { decodeProgress } from "server/polestar/commands/commandProgress"
import { InvocationResponseSchema, InvocationService, InvocationStatus } from "server/polestar/generated/invocation_pb"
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

    describe("a success whose field 2 is 1", () => {
        const RESPONSE_HEX = "0a0218061001"

        it("is an open door for Lock", () => {
            expect(decodeProgress(fromBinary(InvocationService.method.lock.output, Buffer.from(RESPONSE_HEX, "hex"))).error).toBe("doorOpen")
        })

        it("is a success for Unlock", () => {
            expect(decodeProgress(fromBinary(InvocationService.method.unlock.output, Buffer.from(RESPONSE_HEX, "hex"))).status).toBe("confirmed")
        })
    })

    it("ignores an unknown status", () => {
        expect(decodeProgress(create(InvocationResponseSchema, { response: { status: 42 } }))).toBeUndefined()
    })
})
