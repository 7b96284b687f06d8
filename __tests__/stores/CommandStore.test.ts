import { advanceTime, createPhone, restartSignedIn, setForeground, setOnline, startSignedIn } from "__tests__/support/phone"
import { CAR_A, CAR_B } from "dev/fakes/cannedData"

const LOCK = { type: "lock" } as const

const listSentCommands = (api) => api.getCalls("sendCommand").map(({ vin, request }) => [vin, request.type])

test("a car has one unfinished command at a time", async () => {
    const { api, account } = await startSignedIn()

    await Promise.all([account.commandStore.requestAction(CAR_A.vin, LOCK), account.commandStore.requestAction(CAR_A.vin, { type: "flash" })])
    await account.commandStore.requestAction(CAR_A.vin, { type: "boot" })
    await advanceTime(5000)
    await account.commandStore.requestAction(CAR_A.vin, { type: "unlock" })

    expect(listSentCommands(api).map(([, type]) => type)).toEqual(["lock", "unlock"])
})

test("one car's unfinished command does not block another car", async () => {
    const { api, account } = await startSignedIn()
    await account.commandStore.requestAction(CAR_A.vin, LOCK)

    account.carListStore.selectCar(CAR_B.vin)
    await account.commandStore.requestAction(CAR_B.vin, { type: "flash" })

    expect(listSentCommands(api)).toContainEqual([CAR_B.vin, "flash"])
})

test.each([
    ["Another car is selected on your phone.", ({ account }) => account.carListStore.selectCar(CAR_B.vin)],
    ["Your phone has no connection.", ({ phone }) => setOnline(phone, false)]
])("an action is refused with %j and is not queued", async (detail, causeRefusal) => {
    const { phone, api, account } = await startSignedIn()
    await causeRefusal({ phone, account })

    await account.commandStore.requestAction(CAR_A.vin, LOCK)
    account.carListStore.selectCar(CAR_A.vin)
    await setOnline(phone, true)

    expect(listSentCommands(api)).toEqual([])
    expect(phone.recorded.toasts).toEqual([{ type: "error", title: "Could not lock", detail }])
})

test("an action that the car does not support is refused without a prompt", async () => {
    const phone = createPhone({ hasPasscode: true })
    phone.api.cars = [{ ...CAR_A, capabilities: { ...CAR_A.capabilities, canLock: false } }]
    const { api, account } = await startSignedIn(phone)
    phone.keychain.promptCount = 0

    await account.commandStore.requestAction(CAR_A.vin, LOCK)

    expect([listSentCommands(api), phone.keychain.promptCount]).toEqual([[], 0])
})

test("a 401 repeats the command once, with the same id", async () => {
    const { api, account } = await startSignedIn()
    api.expireAccessTokens()

    await account.commandStore.requestAction(CAR_A.vin, LOCK)

    const request = { id: account.commandStore.activeCommand.id }
    expect(api.getCalls("sendCommand")).toMatchObject([
        { request, isAccepted: false },
        { request, isAccepted: true }
    ])
})

test("a restart does not replay an unfinished command", async () => {
    const { phone, api, account } = await startSignedIn()
    api.delayResponses("sendCommand", 10_000)
    account.commandStore.requestAction(CAR_A.vin, LOCK)
    await advanceTime()

    await restartSignedIn(phone)
    await advanceTime(60_000)

    expect(listSentCommands(api)).toHaveLength(1)
})

test("the outcome for a car that is no longer selected names that car", async () => {
    const { phone, account } = await startSignedIn()
    await account.commandStore.requestAction(CAR_A.vin, LOCK)

    account.carListStore.selectCar(CAR_B.vin)
    await advanceTime(5000)

    expect(phone.recorded.toasts).toEqual([{ type: "success", title: "Polestar 2: Car locked" }])
})

test.each([
    ["carOffline", ["Could not lock"]],
    ["applied", []]
] as const)("the outcome %s in the background gives the toasts %j on return", async (outcome, expectedTitles) => {
    const { phone, api, account } = await startSignedIn()
    api.commandOutcome = outcome
    await account.commandStore.requestAction(CAR_A.vin, LOCK)

    await setForeground(phone, false)
    await advanceTime(5000)
    expect(phone.recorded.toasts).toEqual([])

    await setForeground(phone, true)
    expect(phone.recorded.toasts.map(({ title }) => title)).toEqual(expectedTitles)
})

test("sign-out ends a command's polling and shows no outcome", async () => {
    const { phone, api, root, account } = await startSignedIn()
    await account.commandStore.requestAction(CAR_A.vin, LOCK)

    await root.authStore.signOut()
    await advanceTime(60_000)

    expect(api.calls.map(({ method }) => method)).toEqual(["sendCommand", "signOut"])
    expect(phone.recorded.toasts).toEqual([])
})

test("a failed prompt says that the action was not sent", async () => {
    const { phone, account } = await startSignedIn(createPhone({ hasPasscode: true }))
    phone.keychain.isPromptAccepted = false

    await account.commandStore.requestAction(CAR_A.vin, LOCK)

    expect(phone.recorded.toasts).toMatchObject([{ type: "error", title: "Could not lock" }])
})

test("an action keeps the app running if the owner leaves it", async () => {
    const { phone, account } = await startSignedIn()

    await account.commandStore.requestAction(CAR_A.vin, LOCK)

    expect(phone.lifecycle.isBackgroundTimeExtended).toBe(true)
})
