import { startProcess } from "__tests__/support/appProcess"
import { listLevels } from "__tests__/support/charges"
import { advanceTime, restartSignedIn } from "__tests__/support/phone"
import { createPhoneWithStoredData } from "__tests__/support/storedDataVersion1"
import { CAR_A } from "dev/fakes/cannedData"
import { DAY_MS, HOUR_MS } from "models/time"

const readCharges = async (phone) => (await restartSignedIn(phone)).car.chargeHistoryStore.readCharges()

/** The charge that the format 1 phone saw at 55% has since finished. */
const createFormat1Phone = async () => {
    const phone = await createPhoneWithStoredData()

    phone.api.reportReadings(CAR_A.vin, { batteryPct: 60, chargeState: "done" })

    return phone
}

/** Stores a format 1 page of 20 daily sessions. */
const addPage = (phone, pageIndex) => {
    const data = Array.from({ length: 20 }, (_, index) => {
        const time = Date.parse("2025-01-01T20:00:00Z") + (20 * pageIndex + index) * DAY_MS
        const samples = [
            { time, batteryPct: 40 },
            { time: time + HOUR_MS, batteryPct: 50 }
        ]

        return { samples, peakKw: 7, odometerKm: null, isStartMissed: true, isEndMissed: true }
    })

    phone.storage.items.set(`accounts/account-1/chargeHistory/${CAR_A.vin}/${pageIndex}`, JSON.stringify({ version: 1, data }))
}

/** Launches a process whose storage accepts only `changeLimit` changes. Resolves whether the launch finished. */
const launchWithChangeLimit = async (phone, changeLimit) => {
    const storage = Object.create(phone.storage)
    let changeCount = 0

    for (const method of ["setItem", "removeMany"]) {
        storage[method] = (...args) => (changeCount++ < changeLimit ? phone.storage[method](...args) : new Promise(() => undefined))
    }

    const root = startProcess({ ...phone, storage })
    root.initialize()
    await advanceTime()

    return root.status === "ready"
}

test("a format 1 charge keeps all its values", async () => {
    const [charge] = await readCharges(await createFormat1Phone())

    expect(charge).toMatchObject({
        startTime: { accuracy: "known", time: 1799200000000 },
        endTime: { accuracy: "known", time: 1799201800000 },
        startLevel: { accuracy: "known", pct: 20 },
        endLevel: { accuracy: "known", pct: 80 },
        samples: [{ batteryPct: 20 }, { batteryPct: 80 }],
        isRapid: true,
        peakKw: 148,
        odometerKm: 18100
    })
})

test("a missed start and end become bounds", async () => {
    const bounded = { accuracy: "bounded" }

    expect((await readCharges(await createFormat1Phone()))[1]).toMatchObject({
        startLevel: bounded,
        endLevel: bounded,
        startTime: bounded,
        endTime: bounded
    })
})

test("the charge in progress continues as one charge", async () => {
    expect(listLevels(await readCharges(await createFormat1Phone()))).toEqual(["20 to 80", "30 to 30", "55 to 60"])
})

test("a full format 1 history migrates whole", async () => {
    const phone = await createFormat1Phone()

    for (let pageIndex = 1; pageIndex <= 25; pageIndex++) {
        addPage(phone, pageIndex)
    }

    expect(await readCharges(phone)).toHaveLength(503)
})

test("a process that ends after any number of writes loses and repeats no charge", async () => {
    let hasFinished = false

    for (let changeLimit = 0; !hasFinished; changeLimit++) {
        const phone = await createFormat1Phone()
        phone.network.setOnline(false)
        addPage(phone, 1)

        hasFinished = await launchWithChangeLimit(phone, changeLimit)

        expect(await readCharges(phone)).toHaveLength(23)
    }
})
