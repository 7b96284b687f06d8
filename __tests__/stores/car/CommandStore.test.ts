import { advanceTime, createPhone, restartSignedIn, setOnline, startSignedIn } from "__tests__/support/phone"
import { CAR_A, CAR_B } from "dev/fakes/cannedData"

const LOCK = { type: "lock" } as const

const listSentCommands = (api) => api.getCalls("sendCommand").map(({ vin, request }) => ({ vin, type: request.type }))

test("a car has one unfinished command at a time", async () => {
    const { api, car } = await startSignedIn()

    await Promise.all([car.actionStore.requestAction(LOCK), car.actionStore.requestAction({ type: "flash" })])
    await car.actionStore.requestAction({ type: "boot" })
    await advanceTime(5000)
    await car.actionStore.requestAction({ type: "unlock" })

    expect(listSentCommands(api)).toMatchObject([{ type: "lock" }, { type: "unlock" }])
})

test("one car's unfinished command does not block another car", async () => {
    const { api, account, car } = await startSignedIn()
    await car.actionStore.requestAction(LOCK)

    account.carListStore.selectCar(CAR_B.vin)
    await account.carListStore.selectedCar.actionStore.requestAction({ type: "flash" })

    expect(listSentCommands(api)).toContainEqual({ vin: CAR_B.vin, type: "flash" })
})

test.each([
    ["wrongCar", ({ account }) => account.carListStore.selectCar(CAR_B.vin)],
    ["offline", ({ phone }) => setOnline(phone, false)]
])("a command that is refused as %s is not queued", async (refusal, causeRefusal) => {
    const { phone, api, account, car } = await startSignedIn()
    await causeRefusal({ phone, account })

    const submission = await car.commandStore.submitCommand(LOCK, "phone")
    account.carListStore.selectCar(CAR_A.vin)
    await setOnline(phone, true)

    expect(submission).toEqual({ refusal })
    expect(listSentCommands(api)).toEqual([])
})

test.each(["phone", "watch"] as const)("the lock refuses an unauthorized command from the %s", async (origin) => {
    const { phone, api, car } = await startSignedIn(createPhone({ hasPasscode: true }))
    phone.keychain.isPromptAccepted = false

    expect(await car.commandStore.submitCommand(LOCK, origin)).toEqual({ refusal: "notAuthorized" })
    expect(listSentCommands(api)).toEqual([])
})

test("a car switch during the prompt refuses the command", async () => {
    const { account, car } = await startSignedIn(createPhone({ hasPasscode: true }))

    const submission = car.commandStore.submitCommand(LOCK, "phone")
    account.carListStore.selectCar(CAR_B.vin)

    expect(await submission).toEqual({ refusal: "wrongCar" })
})

test("an action that the car does not support is refused without a prompt", async () => {
    const phone = createPhone({ hasPasscode: true })
    phone.api.cars = [{ ...CAR_A, capabilities: { ...CAR_A.capabilities, canLock: false } }]
    const { api, car } = await startSignedIn(phone)
    phone.keychain.promptCount = 0

    await car.actionStore.requestAction(LOCK)

    expect(listSentCommands(api)).toEqual([])
    expect(phone.keychain.promptCount).toBe(0)
})

test("a 401 repeats the command once, with the same id", async () => {
    const { api, car } = await startSignedIn()
    api.expireAccessTokens()

    await car.actionStore.requestAction(LOCK)

    const request = { id: car.commandStore.activeCommand.id }
    expect(api.getCalls("sendCommand")).toMatchObject([
        { request, isAccepted: false },
        { request, isAccepted: true }
    ])
})

test("a restart does not replay an unfinished command", async () => {
    const { phone, api, car } = await startSignedIn()
    api.delayResponses("sendCommand", 10_000)
    car.actionStore.requestAction(LOCK)
    await advanceTime()

    await restartSignedIn(phone)
    await advanceTime(60_000)

    expect(listSentCommands(api)).toHaveLength(1)
})

test("an action keeps the app running if the owner leaves it", async () => {
    const { phone, car } = await startSignedIn()

    await car.actionStore.requestAction(LOCK)

    expect(phone.lifecycle.isBackgroundTimeExtended).toBe(true)
})
