import { cleanUpAfterTest, sendRequest } from "__tests__/support/backend"
import { create, fromBinary, toBinary } from "@bufbuild/protobuf"
import { Client, credentials, Metadata } from "@grpc/grpc-js"
import { DEFAULT_READINGS } from "dev/car/fixtures"
import { APP_CLIENT, GRPC_USER_AGENT } from "dev/simulator/clients"
import { startSimulator } from "dev/simulator/startSimulator"
import { TEST_LOGINS, TEST_VINS } from "dev/testLogins"
import { promisify } from "node:util"
import { SetterStatus } from "server/polestar/generated/chronos_pb"
import { SettingType, TargetSocService } from "server/polestar/generated/target_soc_pb"

const VIN = TEST_VINS.parked
const CALL_TIMEOUT_MS = 10_000

/** Starts the simulator. Returns a gRPC client, and its arguments for a `SetTargetSoc` call with `fields`. */
const prepareSetterCall = async (fields) => {
    const { url, control, close } = await startSimulator()
    const { body } = await sendRequest("GET", `${url}/discovery`, { headers: { accept: "application/volvo.cloud.cnepmob.v1+json" } })
    const client = new Client(`${body.c3.grpcHost}:${body.c3.grpcPort}`, credentials.createInsecure(), {
        "grpc.primary_user_agent": GRPC_USER_AGENT,
        "grpc.enable_http_proxy": 0
    })
    const accessToken = control.tokens.issueToken("access", { grantId: "grant", email: TEST_LOGINS.owner.email, clientId: APP_CLIENT.clientId })
    const { name, input, output } = TargetSocService.method.setTargetSoc
    const callArguments = [
        `/${TargetSocService.typeName}/${name}`,
        (request) => Buffer.from(toBinary(input, request)),
        (bytes) => fromBinary(output, bytes),
        create(input, { request: { vin: VIN }, settingType: SettingType.CUSTOM, ...fields }),
        Metadata.fromHttp2Headers({ authorization: `Bearer ${accessToken}`, vin: VIN }),
        { deadline: Date.now() + CALL_TIMEOUT_MS }
    ]

    cleanUpAfterTest(close)
    cleanUpAfterTest(() => client.close())
    control.setCommandBehavior({ delayMs: 0 })

    return { control, client, callArguments }
}

describe("SetTargetSoc", () => {
    it("completes the call of a unary client", async () => {
        const { control, client, callArguments } = await prepareSetterCall({ level: 75 })

        // The unary client of grpc-js reads exactly one message before it waits for the trailers.
        control.setCommandBehavior({ statuses: ["accepted"], delayMs: 0 })
        const response = await promisify(client.makeUnaryRequest).apply(client, callArguments)

        expect(response.status).toBe(SetterStatus.SENT)
    })

    it("ends the stream after its last status", async () => {
        const { client, callArguments } = await prepareSetterCall({ level: 75 })

        const responses = await client.makeServerStreamRequest(...callArguments).toArray()

        expect(responses.map(({ status }) => SetterStatus[status])).toEqual(["SENT", "DELIVERED", "SYNCED"])
    })

    it("applies a level that Ursa does not offer", async () => {
        const { control, client, callArguments } = await prepareSetterCall({ level: 75 })

        await client.makeServerStreamRequest(...callArguments).toArray()

        expect(control.getCar(VIN).readings.targetPct).toBe(75)
    })

    it("acknowledges a preset and ignores its level", async () => {
        const { control, client, callArguments } = await prepareSetterCall({ level: 75, settingType: SettingType.DAILY_PRESET })

        const responses = await client.makeServerStreamRequest(...callArguments).toArray()

        expect(responses.at(-1).status).toBe(SetterStatus.SYNCED)
        expect(control.getCar(VIN).readings.targetPct).toBe(DEFAULT_READINGS.targetPct)
    })
})
