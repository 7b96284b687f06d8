import { createTyres, createUpdate } from "__tests__/support/carState"
import { CAR_A, FAKE_CREDENTIALS, STATION_LIST, UNDESCRIBED_STATION } from "dev/fakes/cannedData"
import { carStateUpdateSchema } from "models/carState"
import { commandResultSchema } from "models/command"
import { createHttpApi } from "services/api/httpApi"

const BASE_URL = "https://ursa.test"
const TIME = "2027-01-08T10:00:00.000Z"
const UPDATE = createUpdate({ batteryPct: 65 })
const UPDATE_WITH_NEW_GROUP = { ...UPDATE, reportedAtByGroup: { ...UPDATE.reportedAtByGroup, airQuality: TIME }, airQualityIndex: 3 }
const RESULT = { id: "3f2b8c1e-7d4a-4c55-9a10-0b6f1c2d3e4f", status: "sent", sentAt: TIME, isDelivered: false, error: null }
const NEW_ERROR = { code: "newCode", message: "" }

const createApi = (body, init) => createHttpApi(BASE_URL, jest.fn(), async () => new Response(JSON.stringify(body), init))

/** Passes `messages` through a ready live stream, and returns what its listener received. */
const streamMessages = async (...messages) => {
    const socket = { send: jest.fn(), close: jest.fn() }
    const WebSocketClass = jest.fn(() => socket)
    const events = []
    const recordEvent = (event) => events.push(event)
    const listener = { onState: recordEvent, onCommandResult: recordEvent, onClose: recordEvent }
    const opening = createHttpApi(BASE_URL, WebSocketClass).openLiveStream("token-1", CAR_A.vin, listener, new AbortController().signal)

    for (const message of [{ type: "ready" }, ...messages]) {
        socket.onmessage({ data: JSON.stringify(message) })
    }
    await opening

    return events
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] }))

describe.each([
    ["a sync", (update) => createApi(update).getCarState("token-1", CAR_A.vin)],
    ["a live event", async (state) => (await streamMessages({ type: "state", state }))[0]]
])("in %s", (_title, receiveUpdate) => {
    test("an unknown group is ignored", async () => {
        expect(await receiveUpdate(UPDATE_WITH_NEW_GROUP)).toStrictEqual(UPDATE)
    })

    test("an unknown field is ignored", async () => {
        expect(await receiveUpdate({ ...UPDATE, batteryTempC: 21 })).toStrictEqual(UPDATE)
    })

    test("an unknown charge state is null beside the other readings", async () => {
        expect(await receiveUpdate({ ...UPDATE, chargeState: "discharging" })).toEqual({ ...UPDATE, chargeState: null })
    })

    test("a reading outside its known range is null beside the other readings", async () => {
        expect(await receiveUpdate({ ...UPDATE, chargeKw: -7 })).toEqual({ ...UPDATE, chargeKw: null })
    })

    test("an unknown tyre warning keeps the pressures and the other warnings", async () => {
        const { tyres } = await receiveUpdate(createUpdate({ tyres: createTyres("rl", "puncture") }))

        expect(tyres).toEqual(createTyres("rl", "unknown"))
    })

    test("an unknown source keeps the readings", async () => {
        expect(await receiveUpdate({ ...UPDATE, source: "cache" })).toMatchObject({ batteryPct: 65 })
    })
})

describe.each([
    ["the response to a command", (result) => createApi(result).sendCommand("token-1", CAR_A.vin, { id: RESULT.id, type: "lock", createdAt: TIME })],
    ["a requested command result", (result) => createApi(result).getCommandResult("token-1", CAR_A.vin, RESULT.id)],
    ["a live command result", async (command) => (await streamMessages({ type: "command", command }))[0]]
])("in %s", (_title, receiveResult) => {
    test("an unknown field is ignored", async () => {
        expect(await receiveResult({ ...RESULT, attemptCount: 2 })).toEqual(RESULT)
    })

    test("an unknown status is pending", async () => {
        expect(await receiveResult({ ...RESULT, status: "queued" })).toMatchObject({ status: "pending" })
    })

    test("an unknown error is still a failure", async () => {
        expect(await receiveResult({ ...RESULT, status: "failed", error: "newCode" })).toMatchObject({ status: "failed", error: "internalError" })
    })
})

test("a live stream continues after an unknown message type", async () => {
    expect(await streamMessages({ type: "newType" }, { type: "state", state: UPDATE })).toEqual([UPDATE])
})

test("a car's unknown field and capability are ignored", async () => {
    const car = { ...CAR_A, modelYear: 2027, capabilities: { ...CAR_A.capabilities, canPark: true } }

    expect(await createApi({ cars: [car] }).getCars("token-1")).toEqual([CAR_A])
})

test("an unknown steering side is null", async () => {
    const api = createApi({ cars: [{ ...CAR_A, steeringSide: "centre" }] })

    expect(await api.getCars("token-1")).toEqual([{ ...CAR_A, steeringSide: null }])
})

test("an unknown field beside the tokens is ignored", async () => {
    const tokens = { accountId: "account-1", accessToken: "token-1", refreshToken: "refresh-1", expiresAt: TIME }

    expect(await createApi({ ...tokens, region: "eu" }).signIn(FAKE_CREDENTIALS)).toEqual(tokens)
})

test("a station's unknown connector type, fee and access read as not stated", async () => {
    const unknownValues = { connectors: [{ type: "wireless", count: 1, maxPowerKw: 11 }], fee: "subscription", access: "members" }
    const api = createApi({ stations: [{ ...UNDESCRIBED_STATION, ...unknownValues }], attribution: "" })

    expect((await api.getStations("token-1", CAR_A.vin, UNDESCRIBED_STATION)).stations).toEqual([UNDESCRIBED_STATION])
})

test("an older server's station has no connectors or terms", async () => {
    const { id, name, lat, lon, distanceM, maxPowerKw } = UNDESCRIBED_STATION
    const api = createApi({ stations: [{ id, name, lat, lon, distanceM, maxPowerKw }], attribution: "" })

    expect((await api.getStations("token-1", CAR_A.vin, UNDESCRIBED_STATION)).stations).toEqual([UNDESCRIBED_STATION])
})

test("a station's unknown field is ignored", async () => {
    const [station] = STATION_LIST.stations
    const api = createApi({ stations: [{ ...station, hasRoof: true }], attribution: "" })

    expect(await api.getStations("token-1", CAR_A.vin, station)).toEqual({ stations: [station], attribution: "" })
})

test.each([
    [400, "invalidRequest"],
    [401, "invalidToken"],
    [403, "invalidRequest"],
    [404, "routeNotFound"],
    [409, "commandRejected"],
    [413, "payloadTooLarge"],
    [429, "makerRateLimited"],
    [500, "internalError"],
    [502, "makerUnavailable"],
    [503, "internalError"],
    [504, "makerTimeout"]
])("an unknown error code with status %d is %s", async (status, code) => {
    await expect(createApi(NEW_ERROR, { status }).getCars("token-1")).rejects.toMatchObject({ code })
})

test("an unknown error code with status 401 at sign-in is invalidCredentials", async () => {
    await expect(createApi(NEW_ERROR, { status: 401 }).signIn(FAKE_CREDENTIALS)).rejects.toMatchObject({ code: "invalidCredentials" })
})

test.each([
    ["group", carStateUpdateSchema, UPDATE_WITH_NEW_GROUP],
    ["charge state", carStateUpdateSchema, { ...UPDATE, chargeState: "discharging" }],
    ["command error", commandResultSchema, { ...RESULT, error: "newCode" }]
])("the server's own schema rejects an unknown %s", (_title, schema, body) => {
    expect(schema.safeParse(body).success).toBe(false)
})
