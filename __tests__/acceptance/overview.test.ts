import { screen } from "@testing-library/react-native"
import { beginHold, holdAction, swipeOverview } from "__tests__/support/gestures"
import { advanceApp, getDashOffset, launchSignedIn, launchWithReadings, pullToRefresh, switchCar } from "__tests__/support/renderApp"
import { CAR_A, NORMAL_TYRES } from "dev/fakes/cannedData"

test("check 2: a switch to car B shows its registration and values", async () => {
    await launchSignedIn()

    await switchCar("Polestar 2", "Polestar 3")

    expect(screen.getByText("XY73 ZZZ")).toBeOnTheScreen()
    expect(screen.getByLabelText("37%")).toBeOnTheScreen()
})

test.each([
    ["at once", 0],
    ["when car A's late response arrives", 3000]
])("check 2: after a switch, car A's values do not appear %s", async (_moment, elapsedMs) => {
    const { api } = await launchSignedIn()
    api.delayResponses("getCarState", 3000)
    await pullToRefresh()
    api.delayResponses("getCarState", 6000)

    await switchCar("Polestar 2", "Polestar 3")
    await advanceApp(elapsedMs)

    expect(screen.getByLabelText("37%")).toBeOnTheScreen()
    expect(screen.queryAllByText(/^64$|280 km|AB24 CDE/, { includeHiddenElements: true })).toEqual([])
})

test.each([800, 1450])("check 3: a hold of %i ms on Lock sends no command", async (durationMs) => {
    const { api } = await launchSignedIn()

    await holdAction("lock", durationMs)
    await advanceApp(5000)

    expect(api.getCalls("sendCommand")).toEqual([])
})

test("check 4: the ring fills over the 1.5 s hold", async () => {
    await launchSignedIn()
    const circumference = getDashOffset("ring-lock")

    await beginHold("lock")
    await advanceApp(1490)

    expect(getDashOffset("ring-lock") / circumference).toBeCloseTo(0, 1)
})

test("check 4: a full hold on Lock sends the command", async () => {
    const { account } = await launchSignedIn()

    await holdAction("lock")

    expect(account.carListStore.selectedCar.commandStore.activeCommand).toMatchObject({ vin: CAR_A.vin, type: "lock", status: "sent" })
})

test("check 4: the lock icon stays unchanged while the command is unconfirmed", async () => {
    await launchSignedIn()

    await holdAction("lock")

    expect(screen.getByText("Locking…")).toBeOnTheScreen()
    expect(screen.getByText("Unlocked")).toBeOnTheScreen()
})

test("check 4: the lock icon updates when the car's state confirms the command", async () => {
    await launchSignedIn()

    await holdAction("lock")
    await advanceApp(5000)

    expect(screen.getByText("Locked")).toBeOnTheScreen()
    expect(screen.getByText("Car locked")).toBeOnTheScreen()
})

test("check 12: a swipe left shows the tyre panel with the low wheel flagged", async () => {
    await launchWithReadings({ tyres: { ...NORMAL_TYRES, rl: { kpa: 210, warning: "low" } } })

    await swipeOverview(-120)

    expect(screen.getByLabelText("Rear left, 2.1 bar, Low")).toBeOnTheScreen()
    expect(screen.getAllByText("OK")).toHaveLength(3)
})
