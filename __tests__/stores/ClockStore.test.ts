import { CHARGING } from "__tests__/support/carState"
import {
    advanceTime,
    createPhone,
    getTimeAfter,
    restartSignedIn,
    setForeground,
    setOnline,
    START_TIME,
    startSignedIn,
    syncReadings
} from "__tests__/support/phone"
import { getSnapshotCar } from "__tests__/support/snapshot"
import { selectSnapshotEntry } from "models/displaySnapshot"
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "models/time"

/** The `Date` header has a resolution of one second. */
const expectSameSecond = (time, expectedTime) => expect(Math.abs(time - expectedTime)).toBeLessThan(SECOND_MS)

const setPhoneClockError = ({ api }, clockErrorMs) => {
    jest.setSystemTime(api.getServerTime() + clockErrorMs)
    api.phoneClockErrorMs = clockErrorMs
}

const startWithClockError = (clockErrorMs) => {
    const phone = createPhone()

    setPhoneClockError(phone, clockErrorMs)

    return startSignedIn(phone)
}

describe.each([45 * SECOND_MS, 5 * MINUTE_MS, HOUR_MS].flatMap((errorMs) => [errorMs, -errorMs]))(
    "with a phone clock %d ms ahead",
    (clockErrorMs) => {
        test("a reading becomes old after 30 true minutes", async () => {
            const { phone, car } = await startWithClockError(clockErrorMs)
            await setOnline(phone, false)

            await advanceTime(29.5 * MINUTE_MS)
            expect(car.freshnessStore.getFreshness("battery").status).toBe("current")

            await advanceTime(0.5 * MINUTE_MS)
            expect(car.freshnessStore.getFreshness("battery").status).toBe("old")
        })

        test("a command carries the server's time and is confirmed", async () => {
            const { api, car } = await startWithClockError(clockErrorMs)

            await car.actionStore.requestAction({ type: "lock" })
            await advanceTime(10 * SECOND_MS)

            expectSameSecond(Date.parse(api.getCalls("sendCommand")[0].request.createdAt), START_TIME)
            expect(car.commandStore.latestCommand.status).toBe("confirmed")
        })

        test("a watch's request carries the server's time", async () => {
            const { api, root, account, car } = await startWithClockError(clockErrorMs)
            await account.tokenKeyStore.setWatchActions(true)
            const request = { requestId: "0B0E6F0E-6C0B-4A53-9F55-3F1C2F8D7A01", type: "lock", carId: car.profile.carId, sentAt: Date.now() }

            root.watchRelayStore.handleRequest(JSON.stringify(request), jest.fn())
            await advanceTime(10 * SECOND_MS)

            expectSameSecond(Date.parse(api.getCalls("sendCommand")[0].request.createdAt), START_TIME)
        })

        test("the reminder fires 10 true minutes before the end", async () => {
            const app = await startWithClockError(clockErrorMs)

            await syncReadings(app, CHARGING)

            expectSameSecond(app.phone.reminderScheduler.pendingReminders[0].fireAt, Date.now() + 30 * MINUTE_MS)
        })

        test("the first wake-up is requested for 2 true minutes after the owner leaves", async () => {
            const { phone } = await startWithClockError(clockErrorMs)

            await setForeground(phone, false)

            expectSameSecond(phone.refreshScheduler.nextRefreshAt, Date.now() + 2 * MINUTE_MS)
        })

        test("a widget becomes stale after 30 true minutes", async () => {
            const { phone } = await startWithClockError(clockErrorMs)
            const { timeline } = getSnapshotCar(phone)

            expect(selectSnapshotEntry(timeline, Date.now() + 29.9 * MINUTE_MS).isStale).toBe(false)
            expect(selectSnapshotEntry(timeline, Date.now() + 30 * MINUTE_MS).isStale).toBe(true)
        })

        test("a token is refreshed once in its hour, before the server rejects it", async () => {
            const { api } = await startWithClockError(clockErrorMs)

            await advanceTime(59 * MINUTE_MS)
            expect(api.getCalls("refreshTokens")).toHaveLength(0)

            await advanceTime(MINUTE_MS)
            expect(api.getCalls("refreshTokens")).toHaveLength(1)
        })
    }
)

test("an offline launch uses the stored offset", async () => {
    const { phone } = await startWithClockError(HOUR_MS)
    await setOnline(phone, false)
    await advanceTime(MINUTE_MS)

    const { root } = await restartSignedIn(phone)

    expectSameSecond(root.clockStore.now, getTimeAfter(1))
})

test("a change of the phone's clock moves the reminder at the next response", async () => {
    const app = await startSignedIn()
    await syncReadings(app, CHARGING)

    setPhoneClockError(app, -HOUR_MS)
    await advanceTime(MINUTE_MS)

    expectSameSecond(app.phone.reminderScheduler.pendingReminders[0].fireAt, Date.now() + 29 * MINUTE_MS)
})
