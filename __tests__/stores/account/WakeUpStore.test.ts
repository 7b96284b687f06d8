import { stopProcess } from "__tests__/support/appProcess"
import { CHARGING } from "__tests__/support/carState"
import { listAlertTitles, refreshAt, reportAt, signInAndClose } from "__tests__/support/closedApp"
import {
    advanceTime,
    createPhone,
    getTimeAfter,
    restartSignedIn,
    setForeground,
    START_TIME,
    startHeadless,
    startSignedIn
} from "__tests__/support/phone"
import { CAR_A, CAR_B } from "dev/fakes/cannedData"
import { HOUR_MS, MINUTE_MS } from "models/time"

/** Honours each requested wake-up in a process of its own, and returns their minutes. */
const runWakeUps = async (phone) => {
    const minutes = []

    while (phone.refreshScheduler.nextRefreshAt > Date.now()) {
        minutes.push((phone.refreshScheduler.nextRefreshAt - START_TIME) / MINUTE_MS)
        await refreshAt(phone, minutes.at(-1))
    }

    return minutes
}

test("leaving the app requests wake-ups after 2, 5 and 10 minutes", async () => {
    expect(await runWakeUps(await signInAndClose())).toEqual([2, 5, 10])
})

test("a charge ends that series, and requests wake-ups 10 and 2 minutes before its reminder", async () => {
    const phone = createPhone()
    phone.api.cars = [CAR_A]
    await signInAndClose({}, phone)

    reportAt(phone, 1, CHARGING)

    expect(await runWakeUps(phone)).toEqual([2, 21, 29])
})

test("another car's earlier charge does not end the series", async () => {
    const phone = createPhone()
    phone.api.reportReadings(CAR_B.vin, CHARGING)

    expect(await runWakeUps(await signInAndClose({}, phone))).toEqual([2, 5, 10, 20, 28])
})

test("a car that is seen unlocked is read again when its alert is due", async () => {
    const phone = await signInAndClose()

    await refreshAt(phone, 60, { locked: false })

    expect(await runWakeUps(phone)).toEqual([70])
    expect(listAlertTitles(phone)).toEqual(["Polestar 2 is unlocked"])
})

test("a wake-up that is cut short has already requested the next", async () => {
    const phone = await signInAndClose()
    phone.api.delayResponses("getCarState", 5000)
    jest.setSystemTime(getTimeAfter(2))

    startHeadless(phone).refreshInBackground()
    await advanceTime()
    stopProcess()

    expect(phone.refreshScheduler.nextRefreshAt).toBe(getTimeAfter(5))
})

test("a process that outlives a wake-up requests the next", async () => {
    const { phone, root } = await startSignedIn()
    await setForeground(phone, false)

    await advanceTime(2 * MINUTE_MS)
    await root.refreshInBackground()

    expect(phone.refreshScheduler.nextRefreshAt).toBe(getTimeAfter(5))
})

test("a wake-up is requested on the phone's clock when that is an hour wrong", async () => {
    const phone = createPhone()
    phone.api.phoneClockErrorMs = -HOUR_MS

    await signInAndClose({}, phone)

    expect(Math.round((phone.refreshScheduler.nextRefreshAt - Date.now()) / MINUTE_MS)).toBe(2)
})

test.each([
    ["turning Background refresh off", ({ account }) => account.backgroundRefreshStore.setEnabled(false)],
    ["signing out", ({ root }) => root.authStore.signOut()]
])("%s cancels the requested wake-up", async (_title, runAction) => {
    const app = await startSignedIn()
    app.account.wakeUpStore.watchForCharge()
    expect(app.phone.refreshScheduler.nextRefreshAt).toBe(getTimeAfter(2))

    await runAction(app)

    expect(app.phone.refreshScheduler.nextRefreshAt).toBeNull()
})

test("the last background refresh is the last one that reached a car", async () => {
    const phone = await signInAndClose()
    await refreshAt(phone, 15)
    phone.api.refuseCalls("getCarState", "makerUnavailable")
    await refreshAt(phone, 30)

    const { account } = await restartSignedIn(phone)

    expect(account.wakeUpStore.lastRefreshAt).toBe(getTimeAfter(15))
})
