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
import { CAR_A } from "dev/fakes/cannedData"
import { STATE_GROUPS } from "models/carState"
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "models/time"

const getGroupsExcept = (...excludedGroups) => STATE_GROUPS.filter((group) => !excludedGroups.includes(group))

describe("a group that fails within a sync", () => {
    const startWithFailingGroup = async (group) => {
        const app = await startSignedIn()

        app.api.failingGroups = [group]
        await syncReadings(app, {})

        return app
    }

    test.each(["exterior", "battery", "location", "health"])("is the only failed group when it is %s", async (failingGroup) => {
        const { car } = await startWithFailingGroup(failingGroup)

        expect(STATE_GROUPS.filter((group) => car.freshnessStore.getFreshness(group).status === "failed")).toEqual([failingGroup])
    })

    test("carries its own time in the snapshot", async () => {
        const { phone } = await startWithFailingGroup("exterior")

        expect(getSnapshotCar(phone).timeline[0].lockText).toBe("Unlocked as of 10:00")
    })

    test("is still failed after an offline restart", async () => {
        const { phone } = await startWithFailingGroup("exterior")
        await setOnline(phone, false)

        expect((await restartSignedIn(phone)).car.freshnessStore.getFreshness("exterior").status).toBe("failed")
    })

    test("is retried without the owner's action", async () => {
        const { api, car } = await startWithFailingGroup("health")

        api.failingGroups = []
        await advanceTime(10 * SECOND_MS)

        expect(car.freshnessStore.getFreshness("health").status).toBe("current")
    })

    test("backs off to one request a minute", async () => {
        const { api } = await startWithFailingGroup("health")
        await advanceTime(5 * MINUTE_MS)
        api.calls = []

        await advanceTime(5 * MINUTE_MS)

        expect(api.getCalls("getCarState").filter(({ groups }) => groups.includes("health"))).toHaveLength(5)
    })

    test("leaves the battery polled every 30 s once it has backed off", async () => {
        const { api } = await startWithFailingGroup("health")
        await advanceTime(5 * MINUTE_MS)
        api.calls = []

        await advanceTime(10 * MINUTE_MS)

        expect(api.getCalls("getCarState").filter(({ vin, groups }) => vin === CAR_A.vin && groups.includes("battery"))).toHaveLength(20)
    })
})

describe("a live connection", () => {
    const startLive = async () => {
        const app = await startSignedIn()

        app.account.visibilityStore.addDisplayedGroups(["battery", "exterior"])
        app.root.settingsStore.setLiveUpdates(true)
        await advanceTime()

        return app
    }

    test("is not live while a displayed group is interrupted", async () => {
        const { api, car } = await startLive()

        api.setStreamingGroups(getGroupsExcept("battery", "exterior"))
        expect(car.freshnessStore.isLive).toBe(false)

        api.setStreamingGroups(STATE_GROUPS)
        expect(car.freshnessStore.isLive).toBe(true)
    })

    test("is live while only a group that is not displayed is interrupted", async () => {
        const { api, car } = await startLive()

        api.setStreamingGroups(getGroupsExcept("location"))

        expect(car.freshnessStore.isLive).toBe(true)
    })

    test("has its interrupted groups polled", async () => {
        const { api, car } = await startLive()

        api.setStreamingGroups(getGroupsExcept("battery", "exterior"))
        api.reportReadings(CAR_A.vin, { batteryPct: 60, locked: true })
        await advanceTime(MINUTE_MS)

        expect(car.stateStore.state).toMatchObject({ batteryPct: 60, locked: true })
    })

    test("does not clear the failure of one group with an event of another", async () => {
        const { api, car } = await startLive()
        api.setStreamingGroups(getGroupsExcept("exterior"))
        api.failingGroups = ["exterior"]
        await car.refreshStore.refreshNow()

        api.reportReadings(CAR_A.vin, { batteryPct: 60 })

        expect(car.freshnessStore.getFreshness("exterior").status).toBe("failed")
    })

    test("that keeps rejecting a refreshed token is given up, with the owner still signed in", async () => {
        const { api, root, account, car } = await startLive()

        for (let second = 0; second < 120; second++) {
            api.dropStreams("invalidToken")
            await advanceTime(SECOND_MS)
        }

        expect(car.liveStreamStore.status).toBe("disconnected")
        expect(api.getCalls("refreshTokens").length).toBeLessThanOrEqual(5)
        expect(root.authStore.accountStore).toBe(account)
    })
})

describe("a parked car that reports 88% and then 0%", () => {
    const startAfterZero = async () => {
        const app = await startSignedIn()

        await syncReadings(app, { batteryPct: 88, rangeKm: 400 })
        await advanceTime(MINUTE_MS)
        await syncReadings(app, { batteryPct: 0, rangeKm: 0, locked: true })
        await advanceTime(2 * MINUTE_MS)

        return app
    }

    test("keeps 88% however often that report is read, also after a restart", async () => {
        const { phone } = await startAfterZero()

        expect((await restartSignedIn(phone)).car.stateStore.state).toMatchObject({ batteryPct: 88, rangeKm: 400 })
    })

    test("has the other groups of that update applied", async () => {
        expect((await startAfterZero()).car.stateStore.state.locked).toBe(true)
    })

    test("shows 0% when a second report agrees", async () => {
        const app = await startAfterZero()

        await syncReadings(app, { batteryPct: 0 })

        expect(app.car.stateStore.state.batteryPct).toBe(0)
    })

    test("keeps 88% when another 0% follows a plausible report", async () => {
        const app = await startAfterZero()
        await syncReadings(app, { batteryPct: 88 })
        await advanceTime(MINUTE_MS)

        await syncReadings(app, { batteryPct: 0 })

        expect(app.car.stateStore.state.batteryPct).toBe(88)
    })
})

describe.each([20, 90])("%d minutes after a report from a car whose clock is an hour ahead", (ageMinutes) => {
    const rereadReport = async () => {
        const app = await startSignedIn()

        app.api.setCarClockError(CAR_A.vin, HOUR_MS)
        await syncReadings(app, { ...CHARGING, minutesToTarget: 120, locked: true })
        await setForeground(app.phone, false)
        await advanceTime(ageMinutes * MINUTE_MS)
        await setForeground(app.phone, true)

        return (await restartSignedIn(app.phone)).car
    }

    test("the reading keeps its first time of receipt", async () => {
        expect((await rereadReport()).freshnessStore.getFreshness("exterior").reportedAt).toBe(START_TIME)
    })

    test("the completion time has not moved", async () => {
        expect((await rereadReport()).stateStore.completeAt).toBe(getTimeAfter(120))
    })
})

test("a car whose clock is an hour behind has its changes shown, with its own time", async () => {
    const phone = createPhone()
    phone.api.setCarClockError(CAR_A.vin, -HOUR_MS)
    phone.api.reportReadings(CAR_A.vin, { locked: false })
    const app = await startSignedIn(phone)
    await advanceTime(MINUTE_MS)

    await syncReadings(app, { locked: true })

    expect(app.car.stateStore.state.locked).toBe(true)
    expect(app.car.freshnessStore.getFreshness("exterior")).toEqual({ status: "old", reportedAt: getTimeAfter(-59) })
})

describe("after four reports of a charge from a car whose clock is an hour behind", () => {
    const followCharge = async () => {
        const phone = createPhone()
        phone.api.setCarClockError(CAR_A.vin, -HOUR_MS)
        phone.api.reportReadings(CAR_A.vin, { ...CHARGING, minutesToTarget: 50 })
        const { car } = await startSignedIn(phone)

        for (const minutesToTarget of [45, 40, 35]) {
            await advanceTime(5 * MINUTE_MS)
            phone.api.reportReadings(CAR_A.vin, { minutesToTarget })
        }
        await advanceTime(MINUTE_MS)

        return car
    }

    test("the charge is stated as under way", async () => {
        expect((await followCharge()).freshnessStore.currentMotion).toBe("charging")
    })

    test("the reminder is set for 10 minutes before the true end", async () => {
        expect((await followCharge()).reminderStore.status.scheduledFor).toBe(getTimeAfter(40))
    })
})

test("a climate run is no longer stated once its report is old", async () => {
    const app = await startSignedIn()

    await syncReadings(app, { climateOn: true })
    expect(app.car.freshnessStore.isClimateRunning).toBe(true)

    await advanceTime(30 * MINUTE_MS)
    expect(app.car.freshnessStore.isClimateRunning).toBe(false)
})

test("a seat choice does not restart a climate run whose report is old", async () => {
    const app = await startSignedIn()
    await syncReadings(app, { climateOn: true })
    await advanceTime(HOUR_MS)

    app.car.climateStore.setSeatLevel("frontLeft", 3)
    await advanceTime(MINUTE_MS)

    expect(app.api.getCalls("sendCommand")).toEqual([])
})
