import { CHARGING } from "__tests__/support/carState"
import { advanceTime, createPhone, silenceErrorLog, startApp, startSignedIn } from "__tests__/support/phone"
import { getSnapshotCar } from "__tests__/support/snapshot"
import { CAR_A, CAR_B, FAKE_CREDENTIALS } from "dev/fakes/cannedData"
import fc from "fast-check"
import { reaction } from "mobx"
import { QUICK_ACTION_TYPES } from "models/command"
import { MINUTE_MS } from "models/time"
import { v4 as generateUuid } from "uuid"

const PARAMETERS = { seed: 20270108, numRuns: 40 }

/** Car A's level is always at least 50% and car B's below it, so a level identifies its car. */
const getCarByLevel = (batteryPct) => (batteryPct >= 50 ? CAR_A : CAR_B)

const OPERATIONS = {
    switchCar: ({ account }, { vin }) => account?.carListStore.selectCar(vin),
    pullToRefresh: ({ account }) => account?.carListStore.selectedCar?.refreshStore.refreshNow(),
    refreshInBackground: ({ root }) => root.refreshInBackground(),
    reportReadings: ({ api }, { vin, amount, isOn }) =>
        api.reportReadings(vin, {
            batteryPct: amount + (vin === CAR_A.vin ? 50 : 0),
            chargeState: isOn ? "charging" : "disconnected",
            minutesToTarget: amount * 2
        }),
    sendCommand: ({ account }, { type }) => account?.carListStore.selectedCar?.actionStore.requestAction({ type }),
    sendWatchCommand: ({ root, phone }, { type }) => {
        const request = { requestId: generateUuid(), type, carId: getSnapshotCar(phone)?.carId, sentAt: Date.now() }

        // The watch link can deliver a message twice.
        root.watchRelayStore.handleRequest(JSON.stringify(request), () => undefined)
        setTimeout(() => root.watchRelayStore.handleRequest(JSON.stringify(request), () => undefined), 7000)
    },
    setLiveUpdates: ({ root }, { isOn }) => root.settingsStore.setLiveUpdates(isOn),
    setOnline: ({ phone }, { isOn }) => phone.network.setOnline(isOn),
    setForeground: ({ phone }, { isOn }) => phone.lifecycle.setForeground(isOn),
    dropStreams: ({ api }) => api.dropStreams(),
    expireTokens: ({ api }) => api.expireAccessTokens(),
    signIn: ({ phone, root, account }) => !account && phone.network.isOnline && root.authStore.signIn(FAKE_CREDENTIALS),
    // Rarer than sign-in, so that most steps have an account.
    signOut: ({ root }, { isOn }) => !isOn && root.authStore.signOut()
}

const stepArbitrary = fc.record({
    operation: fc.constantFrom(...Object.keys(OPERATIONS), "restart"),
    vin: fc.constantFrom(CAR_A.vin, CAR_B.vin),
    type: fc.constantFrom(...QUICK_ACTION_TYPES),
    amount: fc.nat(49),
    isOn: fc.constantFrom(true, true, false),
    responseDelayMs: fc.constantFrom(0, 300, 4000, 15_000),
    pauseMs: fc.constantFrom(0, 100, 1000, 6000, 70_000)
})

/** Records every view that an observer can see, not only the one after a step. */
const recordViews = (root, views) =>
    reaction(
        () => {
            const { vin: selectedVin, stateStore, chargeRecorderStore, commandStore } = root.authStore.accountStore?.carListStore.selectedCar ?? {}
            const readings = [stateStore?.state ?? [], chargeRecorderStore?.activeSamples ?? []].flat()
            const shownCars = [...readings.flatMap(({ batteryPct }) => batteryPct ?? []).map(getCarByLevel), commandStore?.activeCommand ?? []].flat()

            return { selectedVin, shownVins: shownCars.map(({ vin }) => vin) }
        },
        (view) => views.push(view),
        { fireImmediately: true, signal: root.signal }
    )

/** Runs random steps without awaiting their operations, and calls `checkInvariant` after each step and after the last late response. */
const assertInvariant = (checkInvariant) =>
    fc.assert(
        fc.asyncProperty(fc.boolean(), fc.array(stepArbitrary, { maxLength: 50, size: "max" }), async (hasPasscode, steps) => {
            const phone = createPhone({ hasPasscode })
            const { api } = phone
            const views = []
            api.reportReadings(CAR_A.vin, CHARGING)
            let { root } = await startSignedIn(phone)
            recordViews(root, views)

            const getApp = () => ({ phone, api, root, views, account: root.authStore.accountStore })

            for (const step of steps) {
                for (const method of ["getCars", "getCarState", "sendCommand", "getCommandResult", "refreshTokens"] as const) {
                    api.delayResponses(method, step.responseDelayMs)
                }

                if (step.operation === "restart") {
                    root = await startApp(phone)
                    recordViews(root, views)
                } else {
                    OPERATIONS[step.operation](getApp(), step)
                }

                await advanceTime(step.pauseMs)
                checkInvariant(getApp())
            }

            await advanceTime(2 * MINUTE_MS)
            checkInvariant(getApp())
        }),
        PARAMETERS
    )

/** An entry's `batteryPct` can be an estimate, but its spoken text always gives the reading. */
const getReportedLevel = (snapshotCar) => {
    const match = /was at (\d+)%/.exec(snapshotCar?.timeline[0]?.spokenText ?? "")

    return match && Number(match[1])
}

beforeEach(silenceErrorLog)

test("another car's data is never visible", () =>
    assertInvariant(({ phone, account, views }) => {
        const snapshotCars = phone.recorded.snapshots
            .flatMap(({ cars }) => cars)
            .map((car) => ({ nickname: car.nickname, batteryPct: getReportedLevel(car) }))
            .filter(({ batteryPct }) => batteryPct !== null)

        expect(views.filter(({ selectedVin, shownVins }) => shownVins.some((vin) => vin !== selectedVin))).toEqual([])
        expect(snapshotCars.filter(({ nickname, batteryPct }) => nickname !== getCarByLevel(batteryPct).modelName)).toEqual([])
        expect(getReportedLevel(getSnapshotCar(phone))).toBe(account?.carListStore.selectedCar?.stateStore.state?.batteryPct ?? null)
    }))

test("a command reaches the backend at most once", () =>
    assertInvariant(({ api }) => {
        const commandIds = api.getCalls("sendCommand").flatMap(({ isAccepted, request }) => (isAccepted ? request.id : []))

        expect(commandIds).toEqual([...new Set(commandIds)])
    }))

test("each car has at most one reminder, and it matches the completion time", () =>
    assertInvariant(({ phone, account }) => {
        if (account) {
            const expectedReminders = account.carListStore.cars
                .filter(({ stateStore }) => stateStore.completeAt !== null)
                .map(({ vin, stateStore }) => ({ vin, fireAt: stateStore.completeAt - 10 * MINUTE_MS }))
                .filter(({ fireAt }) => fireAt > Date.now())
            const pendingReminders = phone.reminderScheduler.pendingReminders.map(({ vin, fireAt }) => ({ vin, fireAt }))

            expect(new Set(pendingReminders)).toEqual(new Set(expectedReminders))
        }
    }))

test("nothing is stored after sign-out", () =>
    assertInvariant(({ phone, api, root }) => {
        if (root.authStore.identity === null) {
            expect([...phone.storage.items.keys()].sort()).toEqual(["notificationPermission", "settings"])
            expect([...phone.keychain.storage.items.keys()]).toEqual([])
            expect(phone.reminderScheduler.pendingReminders).toEqual([])
            expect(phone.recorded.alerts).toEqual([])
            expect(api.streams.size).toBe(0)
            expect(getSnapshotCar(phone)).toBeNull()
        }
    }))
