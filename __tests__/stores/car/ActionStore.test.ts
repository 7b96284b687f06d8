import { advanceTime, createPhone, setForeground, setOnline, startSignedIn } from "__tests__/support/phone"
import { CAR_B } from "dev/fakes/cannedData"

const LOCK = { type: "lock" } as const

test("a confirmed action shows one success toast", async () => {
    const { phone, car } = await startSignedIn()

    await car.actionStore.requestAction(LOCK)
    await advanceTime(60_000)

    expect(phone.recorded.toasts).toEqual([{ type: "success", title: "Car locked" }])
})

test.each([
    ["Another car is selected on your phone.", ({ account }) => account.carListStore.selectCar(CAR_B.vin)],
    ["Your phone has no connection.", ({ phone }) => setOnline(phone, false)]
])("a refused action says %j", async (detail, causeRefusal) => {
    const app = await startSignedIn()
    await causeRefusal(app)

    await app.car.actionStore.requestAction(LOCK)

    expect(app.phone.recorded.toasts).toEqual([{ type: "error", title: "Could not lock", detail }])
})

test("the outcome for a car that is no longer selected names that car", async () => {
    const { phone, account, car } = await startSignedIn()
    await car.actionStore.requestAction(LOCK)

    account.carListStore.selectCar(CAR_B.vin)
    await advanceTime(5000)

    expect(phone.recorded.toasts).toEqual([{ type: "success", title: "Polestar 2: Car locked" }])
})

test.each([
    ["carOffline", ["Could not lock"]],
    ["applied", ["Car locked"]]
] as const)("the outcome %s in the background gives the toasts %j on return", async (outcome, expectedTitles) => {
    const { phone, api, car } = await startSignedIn()
    api.commandOutcome = outcome
    await car.actionStore.requestAction(LOCK)

    await setForeground(phone, false)
    await advanceTime(5000)
    expect(phone.recorded.toasts).toEqual([])

    await setForeground(phone, true)
    expect(phone.recorded.toasts.map(({ title }) => title)).toEqual(expectedTitles)
})

test("sign-out ends a command's polling and shows no outcome", async () => {
    const { phone, api, root, car } = await startSignedIn()
    await car.actionStore.requestAction(LOCK)

    await root.authStore.signOut()
    await advanceTime(60_000)

    expect(api.calls.map(({ method }) => method)).toEqual(["sendCommand", "signOut"])
    expect(phone.recorded.toasts).toEqual([])
})

test("a failed prompt says that the action was not sent", async () => {
    const { phone, car } = await startSignedIn(createPhone({ hasPasscode: true }))
    phone.keychain.isPromptAccepted = false

    await car.actionStore.requestAction(LOCK)

    expect(phone.recorded.toasts).toMatchObject([{ type: "error", title: "Could not lock" }])
})
