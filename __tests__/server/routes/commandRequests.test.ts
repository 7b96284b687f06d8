import { createCommand, matchError, startSignedIn } from "__tests__/support/backend"
import { decodeHex, WIRE_VECTORS } from "__tests__/support/backendWireVectors"
import { HORN_AND_LIGHTS_ONLY_TOGETHER } from "dev/car/capabilities"
import { TEST_LOGINS, TEST_VINS } from "dev/testLogins"
import { toIsoTime } from "models/time"
import { HeatingLevel } from "server/polestar/generated/common_pb"
import { ClimatizationStartRequestSchema } from "server/polestar/generated/invocation_pb"

const VIN = TEST_VINS.charging
const { UNSPECIFIED, OFF, HIGH } = HeatingLevel
/** The car has no rear seat heating. */
const ALL_SEATS_OFF = { frontLeftSeat: OFF, frontRightSeat: OFF, rearLeftSeat: UNSPECIFIED, rearRightSeat: UNSPECIFIED }

const captureMakerCommand = async (type, params, overrides) => {
    const { owner, control } = await startSignedIn()

    await owner.sendCommand(VIN, { ...createCommand(type, params), ...overrides })
    expect(control.commands).toHaveLength(1)

    return control.commands[0]
}

describe("request to the maker", () => {
    it.each([
        ["lock", "Lock", WIRE_VECTORS.lockRequest],
        ["unlock", "Unlock", WIRE_VECTORS.unlockRequest],
        ["stopClimate", "ClimatizationStop", WIRE_VECTORS.climateStopRequest]
    ])("sends %s as %s", async (type, method, requestHex) => {
        expect(await captureMakerCommand(type)).toMatchObject({ method, requestHex })
    })

    it("unlocks only the boot for boot", async () => {
        expect(await captureMakerCommand("boot")).toMatchObject({ method: "Unlock", requestHex: WIRE_VECTORS.unlockBootRequest })
    })

    it("requests the lights without the horn for flash", async () => {
        expect(await captureMakerCommand("flash")).toMatchObject({ method: "HonkFlash", requestHex: WIRE_VECTORS.flashRequest })
    })

    it("sends setChargeLimit as a custom level", async () => {
        const command = await captureMakerCommand("setChargeLimit", { targetPct: 80 }, { id: "00000000-0000-4000-8000-000000000001" })
        // The vector's time zone offset is 60 minutes (0x3c); the server sends 0.
        const requestHex = WIRE_VECTORS.setTargetSocCustom80Request.replace("2202083c", "22020800")

        expect(command).toMatchObject({ method: "SetTargetSoc", requestHex })
    })

    it("numbers the climate request's right seats before its left seats", () => {
        const request = decodeHex(ClimatizationStartRequestSchema, WIRE_VECTORS.climateStartDistinctSeatLevelsRequest)

        expect(request).toMatchObject({ temperatureCelsius: 24.5, frontRightSeat: 3, frontLeftSeat: 4, rearRightSeat: 1, rearLeftSeat: 2 })
    })

    it.each([
        ["heat", { heatedSeats: ["frontLeft"] }, { temperatureCelsius: 26, frontLeftSeat: HIGH }],
        ["heat", undefined, { temperatureCelsius: 26 }],
        ["cool", {}, { temperatureCelsius: 18 }],
        ["seatToggle", { heatedSeats: ["frontRight"], tempC: 21.5 }, { temperatureCelsius: 21.5, frontRightSeat: HIGH }]
    ])("starts the climate for %s with %j", async (type, params, expected) => {
        const { requestHex } = await captureMakerCommand(type, params)

        expect(decodeHex(ClimatizationStartRequestSchema, requestHex)).toMatchObject({ start: true, ...ALL_SEATS_OFF, ...expected })
    })
})

describe("refusal before the maker", () => {
    it.each([
        ["setChargeLimit", { targetPct: 40 }, "params.targetPct"],
        ["setChargeLimit", { targetPct: 85 }, "params.targetPct"],
        ["setChargeLimit", { targetPct: 110 }, "params.targetPct"],
        ["setChargeLimit", {}, "params.targetPct"],
        ["seatToggle", { heatedSeats: [], tempC: 60 }, "params.tempC"],
        ["heat", { heatedSeats: ["driver"] }, "params.heatedSeats"],
        ["openSunroof", {}, "type"]
    ])("refuses %s with %j and names %s", async (type, params, parameter) => {
        const { owner } = await startSignedIn()
        const response = await owner.sendCommand(VIN, createCommand(type, params))

        expect(response).toMatchObject({ status: 400, body: { code: "invalidRequest", message: expect.stringMatching(`^${parameter}`) } })
    })

    it.each([
        ["31 s old", -31_000],
        ["a minute in the future", 60_000]
    ])("refuses a command that is %s and points to the phone's clock", async (_description, offsetMs) => {
        const { owner, control } = await startSignedIn()
        const response = await owner.sendCommand(VIN, { ...createCommand("unlock"), createdAt: toIsoTime(Date.now() + offsetMs) })

        expect(response).toMatchObject({ status: 400, body: { code: "commandExpired", message: expect.stringContaining("phone's clock") } })
        expect(control.commands).toEqual([])
    })

    it("refuses flash for a car that flashes only with the horn", async () => {
        const { owner, control } = await startSignedIn()

        control.setAccount({ ...TEST_LOGINS.owner, cars: [{ vin: VIN, modelName: "Polestar 2", capabilities: HORN_AND_LIGHTS_ONLY_TOGETHER }] })

        expect(await owner.sendCommand(VIN, createCommand("flash"))).toMatchObject(matchError(409, "commandUnsupported"))
        expect(control.commands).toEqual([])
    })
})

describe("command limit", () => {
    const startAtCommandLimit = async () => {
        const { owner, control } = await startSignedIn()
        const commands = Array.from({ length: 20 }, () => createCommand("flash"))

        control.setCommandBehavior({ statuses: ["success"] })

        const responses = await Promise.all(commands.map((command) => owner.sendCommand(VIN, command)))

        expect(responses.filter(({ status }) => status !== 202)).toEqual([])

        return { owner, commands }
    }

    it("refuses a car's 21st command in a minute", async () => {
        const { owner } = await startAtCommandLimit()

        expect(await owner.sendCommand(VIN, createCommand("flash"))).toMatchObject(matchError(429, "tooManyCommands"))
    })

    it("does not affect the account's other cars", async () => {
        const { owner } = await startAtCommandLimit()

        expect((await owner.sendCommand(TEST_VINS.parked, createCommand("flash"))).status).toBe(202)
    })

    it("still answers a repeated id", async () => {
        const { owner, commands } = await startAtCommandLimit()

        expect((await owner.sendCommand(VIN, commands[0])).status).toBe(202)
    })
})
