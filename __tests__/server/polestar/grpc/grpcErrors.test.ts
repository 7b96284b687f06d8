import { Metadata, status } from "@grpc/grpc-js"
import { convertGrpcError, isTransientError, MakerRefusalError } from "server/polestar/grpc/grpcErrors"

const convertStatus = (name, details) => convertGrpcError({ code: status[name], details, metadata: new Metadata() })

describe("convertGrpcError", () => {
    it.each([
        ["UNAUTHENTICATED", "invalidToken"],
        ["RESOURCE_EXHAUSTED", "makerRateLimited"],
        ["DEADLINE_EXCEEDED", "makerTimeout"]
    ])("converts %s to %s", (name, code) => {
        expect(convertStatus(name, "").code).toBe(code)
    })

    it.each([
        ["UNAUTHENTICATED", "Access denied"],
        ["UNAUTHENTICATED", "web is not a required client id"],
        ["UNAVAILABLE", "authorization failed"],
        ["UNIMPLEMENTED", ""],
        ["NOT_FOUND", ""]
    ])("treats %s '%s' as a refusal", (name, details) => {
        expect(convertStatus(name, details)).toBeInstanceOf(MakerRefusalError)
    })

    it.each([
        ["PERMISSION_DENIED", "Received HTTP status code 403"],
        ["RESOURCE_EXHAUSTED", "Bandwidth exhausted or memory limit exceeded"]
    ])("treats %s from the transport ('%s') as transient", (name, details) => {
        expect(isTransientError(convertStatus(name, details))).toBe(true)
    })

    it("does not quote the maker's text", () => {
        expect(convertStatus("INTERNAL", "No data for YSMTEST0000000001").message).toBe("A maker call failed with gRPC status INTERNAL")
    })
})
