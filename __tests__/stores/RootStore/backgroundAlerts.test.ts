import { CHARGING, createTyres } from "__tests__/support/carState"
import { listAlertTitles, refreshAt, reportAt, signInAndClose } from "__tests__/support/closedApp"
import { createPhone } from "__tests__/support/phone"
import { CAR_A, CAR_B } from "dev/fakes/cannedData"

const FAULT = { chargeState: "fault" } as const
const UNLOCKED = { locked: false }

describe("a rapid charge that stops at 41% with the cable in", () => {
    const STOPPED = { chargeState: "connected", chargeKw: null, batteryPct: 41 } as const
    const startRapidCharge = () => signInAndClose({ ...CHARGING, chargeKw: 120, batteryPct: 20, targetPct: 80 })

    test("raises one alert", async () => {
        const phone = await startRapidCharge()

        await refreshAt(phone, 15, STOPPED)
        await refreshAt(phone, 30, STOPPED)

        expect(phone.recorded.alerts).toMatchObject([
            { title: "Polestar 2 stopped charging early", body: "It is at 41% with the cable still in. Check the charger. Reported 10:15." }
        ])
    })

    test("keeps its alert for hours, until the cable is out", async () => {
        const phone = await startRapidCharge()
        await refreshAt(phone, 15, STOPPED)

        await refreshAt(phone, 180, STOPPED)
        expect(listAlertTitles(phone)).toEqual(["Polestar 2 stopped charging early"])

        await refreshAt(phone, 195, { chargeState: "disconnected" })
        expect(listAlertTitles(phone)).toEqual([])
    })

    test("is announced as charged when the limit was lowered in the car", async () => {
        const phone = await startRapidCharge()

        await refreshAt(phone, 15, { ...STOPPED, targetPct: 40 })

        expect(listAlertTitles(phone)).toEqual(["Polestar 2 is charged"])
    })

    test("raises its alert when the limit and the odometer cannot be read", async () => {
        const phone = await startRapidCharge()
        phone.api.failingGroups = ["chargeLimit", "odometer"]

        await refreshAt(phone, 15, STOPPED)

        expect(listAlertTitles(phone)).toEqual(["Polestar 2 stopped charging early"])
    })
})

test.each([
    ["Polestar 2 is unlocked", UNLOCKED],
    ["Polestar 2 stopped charging", FAULT]
])("%j is raised again the next day, 60 km on", async (title, readings) => {
    const phone = createPhone({ hasPasscode: true })
    const show = jest.spyOn(phone.alertNotifier, "show")
    await signInAndClose(readings, phone)
    await refreshAt(phone, 15)

    await refreshAt(phone, 1440, { ...readings, batteryPct: 50, odometerKm: 1060 })
    await refreshAt(phone, 1455, readings)
    await refreshAt(phone, 1470, readings)

    expect(show.mock.calls.map(([alert]) => alert.title)).toEqual([title, title])
})

test("a door that is opened on arrival, 18 km after the car was seen unlocked, raises no alert for 10 minutes", async () => {
    const phone = await signInAndClose(UNLOCKED)

    await refreshAt(phone, 20, { frontRightDoorOpen: true, odometerKm: 1018 })
    await refreshAt(phone, 29)
    expect(listAlertTitles(phone)).toEqual([])

    await refreshAt(phone, 30)
    expect(listAlertTitles(phone)).toEqual(["Polestar 2 was left open"])
})

describe.each([
    ["cannot be read", ["odometer"], { odometerKm: 1018 }],
    ["has not reported the drive", [], {}]
] as const)("on arrival from an unseen drive, while the odometer %s,", (_title, failingGroups, odometerReadings) => {
    test.each([
        ["Polestar 2 is unlocked", UNLOCKED],
        ["Polestar 2 was left open", { frontRightDoorOpen: true }]
    ])("%j is raised after 10 minutes", async (title, readings) => {
        const phone = await signInAndClose(UNLOCKED)
        phone.api.failingGroups = [...failingGroups]

        await refreshAt(phone, 20, { ...readings, ...odometerReadings })
        await refreshAt(phone, 29)
        expect(listAlertTitles(phone)).toEqual([])

        await refreshAt(phone, 30, readings)
        expect(listAlertTitles(phone)).toEqual([title])
    })
})

describe("a displayed alert", () => {
    test.each([
        ["Polestar 2 is unlocked", UNLOCKED, { locked: true }],
        ["Polestar 2 was left open", { bootOpen: true }, { bootOpen: false }],
        ["Polestar 2 stopped charging", FAULT, CHARGING]
    ])("%j is dismissed when its problem ends", async (title, readings, laterReadings) => {
        const phone = await signInAndClose(readings)
        await refreshAt(phone, 15)
        expect(listAlertTitles(phone)).toEqual([title])

        await refreshAt(phone, 30, laterReadings)
        expect(listAlertTitles(phone)).toEqual([])
    })

    test.each([
        ["one of its problems remains", { locked: true }],
        ["its readings are unknown", { locked: null, bootOpen: null }]
    ])("stays while %s", async (_title, laterReadings) => {
        const phone = await signInAndClose({ ...UNLOCKED, bootOpen: true })
        await refreshAt(phone, 15)

        await refreshAt(phone, 30, laterReadings)

        expect(listAlertTitles(phone)).toEqual(["Polestar 2 was left open"])
    })
})

test.each([
    ["Polestar 2 stopped charging", FAULT],
    ["Polestar 2 was left open", { rearLeftDoorOpen: true }]
])("%j is raised once, with the reading's time, by refreshes 70 minutes apart", async (title, readings) => {
    const phone = await signInAndClose()

    reportAt(phone, 1, readings)
    await refreshAt(phone, 70, { isDriving: false })
    await refreshAt(phone, 140, { isDriving: false })

    expect(phone.recorded.alerts).toMatchObject([{ title, body: expect.stringContaining("Reported 10:01.") }])
})

test("a boot that is left open after the unlocked alert raises a new one", async () => {
    const phone = await signInAndClose(UNLOCKED)
    await refreshAt(phone, 15)

    reportAt(phone, 18, { bootOpen: true })
    await refreshAt(phone, 30)

    expect(listAlertTitles(phone)).toEqual(["Polestar 2 is unlocked", "Polestar 2 was left open"])
})

test("a low tyre that becomes very low on a drive raises a new alert", async () => {
    const phone = await signInAndClose()

    await refreshAt(phone, 15, { tyres: createTyres("rl", "low"), batteryPct: 60, odometerKm: 1015 })
    await refreshAt(phone, 30, { tyres: createTyres("rl", "veryLow"), batteryPct: 56, odometerKm: 1030 })

    expect(phone.recorded.alerts).toMatchObject([
        { body: "Rear left tyre is low. Reported 10:15." },
        { body: "Rear left tyre is very low. Reported 10:30." }
    ])
})

test("a parked car's low tyre is raised by the read 6 hours later", async () => {
    const phone = await signInAndClose()

    reportAt(phone, 5, { tyres: createTyres("rl", "low") })
    await refreshAt(phone, 360)

    expect(listAlertTitles(phone)).toEqual(["Polestar 2 has a low tyre"])
})

test("the alert of one of two cars with one name adds its registration", async () => {
    const phone = createPhone({ hasPasscode: true })
    phone.api.cars = [CAR_A, { ...CAR_B, modelName: CAR_A.modelName }]
    await signInAndClose({}, phone)

    await refreshAt(phone, 15, FAULT)

    expect(listAlertTitles(phone)).toEqual(["Polestar 2 (AB24 CDE) stopped charging"])
})
