import {
    advanceTime,
    createPhone,
    getTimeAfter,
    restartSignedIn,
    setForeground,
    setOnline,
    startHeadless,
    startSignedIn
} from "__tests__/support/phone"
import { getSnapshotCar } from "__tests__/support/snapshot"
import { CAR_A, CAR_B } from "dev/fakes/cannedData"
import { HOUR_MS, toIsoTime } from "models/time"
import { translate } from "utils/i18n"

const REQUEST_ID = "0B0E6F0E-6C0B-4A53-9F55-3F1C2F8D7A01"

const createRequest = (phone, changes = {}) =>
    JSON.stringify({ requestId: REQUEST_ID, type: "lock", carId: getSnapshotCar(phone).carId, sentAt: Date.now(), ...changes })

/** Resolves the replies when the background task has ended. */
const relayRequest = async (root, requestJson) => {
    const replies = []
    const task = root.watchRelayStore.handleRequest(requestJson, (reply) => replies.push(reply))

    await advanceTime(20_000)
    await task

    return replies
}

const createRefusal = (reasonKey) => ({ requestId: REQUEST_ID, status: "failed", message: translate(reasonKey) })

const listRelayedCommands = (api) => api.getCalls("sendCommand").filter(({ request }) => request.id === REQUEST_ID)

test("a request is sent with the watch's id and time, and the reply is sent", async () => {
    const { phone, api, root } = await startSignedIn()
    const sentAt = Date.now() - 2000

    expect(await relayRequest(root, createRequest(phone, { sentAt }))).toEqual([{ requestId: REQUEST_ID, status: "sent", message: "Locking…" }])
    expect(listRelayedCommands(api)).toMatchObject([{ vin: CAR_A.vin, request: { type: "lock", createdAt: toIsoTime(sentAt) } }])
})

test.each([
    ["applied", { locked: true, command: { requestId: REQUEST_ID, status: "confirmed", message: "Car locked" } }],
    ["carInUse", { locked: false, command: { requestId: REQUEST_ID, status: "failed", message: "The car is in use." } }],
    ["ignored", { locked: false, command: { requestId: REQUEST_ID, status: "sent" } }]
] as const)("the outcome %s is in the snapshot when a cold task ends", async (outcome, expected) => {
    const { phone, api } = await startSignedIn()
    api.commandOutcome = outcome

    const task = startHeadless(phone).watchRelayStore.handleRequest(createRequest(phone), jest.fn())
    const carAtEnd = task.then(() => getSnapshotCar(phone))
    await advanceTime(20_000)

    expect(await carAtEnd).toMatchObject(expected)
})

test("the watch is told that the car was already locked", async () => {
    const { phone, api, root } = await startSignedIn()
    api.reportReadings(CAR_A.vin, { locked: true, bootLocked: true })
    await advanceTime(10_000)

    await relayRequest(root, createRequest(phone))

    expect(getSnapshotCar(phone).command).toEqual({ requestId: REQUEST_ID, status: "confirmed", message: "Already locked" })
})

test("the watch gets a refusal that arrives after the phone's process has ended", async () => {
    const { phone, api, root } = await startSignedIn()
    Object.assign(api, { commandOutcome: "carInUse", commandDelayMs: 30_000 })
    await relayRequest(root, createRequest(phone))

    await restartSignedIn(phone)
    await advanceTime(15_000)

    expect(getSnapshotCar(phone).command).toEqual({ requestId: REQUEST_ID, status: "failed", message: "The car is in use." })
})

test("a command from the phone is not shown on the watch", async () => {
    const { phone, car } = await startSignedIn()

    await car.actionStore.requestAction({ type: "lock" })
    await advanceTime(5000)

    expect(getSnapshotCar(phone)).toMatchObject({ locked: true, command: null })
})

const removeLockCapability = ({ api, account }) => {
    api.cars = [{ ...CAR_A, capabilities: { ...CAR_A.capabilities, canLock: false } }]

    return account.carListStore.refreshList()
}

test.each([
    ["Watch_LateRequest", () => advanceTime(10_001)],
    ["Snapshot_SignedOut", ({ root }) => root.authStore.signOut()],
    ["CommandRefusal_wrongCar", ({ account }) => account.carListStore.selectCar(CAR_B.vin)],
    ["CommandRefusal_offline", ({ phone }) => setOnline(phone, false)],
    ["CommandRefusal_busy", ({ car }) => car.actionStore.requestAction({ type: "flash" })],
    ["CommandRefusal_unsupported", removeLockCapability]
])("a request is refused with %s and is not queued", async (reasonKey, causeRefusal) => {
    const app = await startSignedIn()
    const request = createRequest(app.phone)
    await causeRefusal(app)

    expect(await relayRequest(app.root, request)).toEqual([createRefusal(reasonKey)])

    await setOnline(app.phone, true)
    expect(listRelayedCommands(app.api)).toEqual([])
})

test.each([-180, 180])("a request that is dated %d minutes from now is refused both times that it arrives", async (minutes) => {
    const { phone, api, root } = await startSignedIn()
    const request = createRequest(phone, { type: "unlock", sentAt: getTimeAfter(minutes) })

    expect(await relayRequest(root, request)).toEqual([createRefusal("Watch_LateRequest")])
    expect(await relayRequest(root, request)).toEqual([createRefusal("Watch_DuplicateRequest")])
    expect(listRelayedCommands(api)).toEqual([])
})

test("a request that arrives twice at once is sent once", async () => {
    const { phone, api, root } = await startSignedIn()
    const request = createRequest(phone)

    root.watchRelayStore.handleRequest(request, jest.fn())

    expect(await relayRequest(root, request)).toEqual([createRefusal("Watch_DuplicateRequest")])
    expect(listRelayedCommands(api)).toHaveLength(1)
})

test("a request that becomes late during a token refresh is refused", async () => {
    const { phone, api, root } = await startSignedIn()
    await setForeground(phone, false)
    await advanceTime(HOUR_MS)
    api.delayResponses("refreshTokens", 12_000)

    expect(await relayRequest(root, createRequest(phone))).toEqual([createRefusal("Watch_LateRequest")])
})

test.each([{ type: "stopClimate" }, { requestId: "../cars" }, { sentAt: "now" }])("a request with %j is refused", async (changes) => {
    const { phone, api, root } = await startSignedIn()

    expect(await relayRequest(root, createRequest(phone, changes))).toMatchObject([{ status: "failed" }])
    expect(api.calls).toEqual([])
})

test.each([
    [false, createRefusal("Watch_ActionsNotAllowed")],
    [true, { status: "sent" }]
] as const)("with the lock and Watch actions set to %s, a cold request gets %j without a prompt", async (isOn, expectedReply) => {
    const { phone, account } = await startSignedIn(createPhone({ hasPasscode: true }))
    await account.tokenKeyStore.setWatchActions(isOn)
    phone.keychain.promptCount = 0

    expect(await relayRequest(startHeadless(phone), createRequest(phone))).toMatchObject([expectedReply])
    expect(phone.keychain.promptCount).toBe(0)
})

test("Quick Heat uses the temperature that the owner saved on the phone", async () => {
    const { phone, api, root, car } = await startSignedIn()
    car.climateStore.setTemperature("heat", 24)

    await relayRequest(root, createRequest(phone, { type: "heat" }))

    expect(listRelayedCommands(api)).toMatchObject([{ vin: CAR_A.vin, request: { type: "heat", params: { tempC: 24 } } }])
})

test("a request for a visible car that is not selected is refused", async () => {
    const { phone, root, account } = await startSignedIn()
    const { carId } = account.carListStore.findCar(CAR_B.vin).profile

    expect(await relayRequest(root, createRequest(phone, { type: "heat", carId }))).toEqual([createRefusal("CommandRefusal_wrongCar")])
})
