import { getAccount, startProcess } from "__tests__/support/appProcess"
import { CHARGING } from "__tests__/support/carState"
import { refreshAt } from "__tests__/support/closedApp"
import { advanceTime, createPhone, setForeground, startSignedIn, syncReadings } from "__tests__/support/phone"
import { getSnapshotCar } from "__tests__/support/snapshot"
import { CAR_A, CAR_B } from "dev/fakes/cannedData"

const startWithLink = async (phone = createPhone()) => {
    const app = await startSignedIn(phone)

    return { ...app, url: `ursa://charging?car=${app.account.carListStore.findCar(CAR_B.vin).profile.carId}` }
}

const openLinkWhileLocked = async () => {
    const app = await startWithLink(createPhone({ hasPasscode: true }))

    await setForeground(app.phone, false)
    app.phone.keychain.isPromptAccepted = false
    app.root.linkStore.handleLink(app.url)
    await setForeground(app.phone, true)

    return app
}

const getResult = (root) => ({ destination: root.linkStore.destination, vin: getAccount(root).carListStore.selectedCar.vin })

test("a link that starts the process opens its car", async () => {
    const { phone, url } = await startWithLink(createPhone({ hasPasscode: true }))
    const root = startProcess(phone)

    root.linkStore.handleLink(url)
    await root.initialize()
    await advanceTime()

    expect(getResult(root)).toEqual({ destination: "charging", vin: CAR_B.vin })
})

test("a link changes nothing while the app is locked", async () => {
    const { root } = await openLinkWhileLocked()

    expect(getResult(root)).toEqual({ destination: null, vin: CAR_A.vin })
})

test("a link that was abandoned at the lock does not redirect the next visit", async () => {
    const { phone, root } = await openLinkWhileLocked()

    await setForeground(phone, false)
    phone.keychain.isPromptAccepted = true
    await setForeground(phone, true)

    expect(getResult(root)).toEqual({ destination: null, vin: CAR_A.vin })
})

describe("a link whose prompt ends in the background", () => {
    const openLinkWithPrompt = async (isPromptAccepted) => {
        const { phone, root, url } = await startWithLink(createPhone({ hasPasscode: true }))

        await setForeground(phone, false)
        const readItem = phone.keychain.read.bind(phone.keychain)
        jest.spyOn(phone.keychain, "read").mockImplementationOnce((item) => readItem(item).finally(() => phone.lifecycle.setForeground(false)))
        phone.keychain.isPromptAccepted = isPromptAccepted
        root.linkStore.handleLink(url)
        await setForeground(phone, true)

        return { phone, root }
    }

    test("is dropped if the owner went Home from the prompt", async () => {
        const { phone, root } = await openLinkWithPrompt(false)

        phone.keychain.isPromptAccepted = true
        await setForeground(phone, true)
        await getAccount(root).appLockStore.authenticateOwner()

        expect(getResult(root)).toEqual({ destination: null, vin: CAR_A.vin })
    })

    test("is followed if the owner passed a full-screen prompt", async () => {
        const { phone, root } = await openLinkWithPrompt(true)

        await setForeground(phone, true)

        expect(getResult(root)).toEqual({ destination: "charging", vin: CAR_B.vin })
    })
})

test("a link to a hidden car opens Overview and says why", async () => {
    const { phone, root, account, url } = await startWithLink()
    account.carListStore.setCarHidden(CAR_B.vin, true)

    root.linkStore.handleLink(url)

    expect(getResult(root)).toEqual({ destination: "overview", vin: CAR_A.vin })
    expect(phone.recorded.toasts.at(-1).title).toBe("That car is hidden or no longer in Ursa")
})

test.each([
    ["ursa://overview", "overview"],
    [" URSA://Charging/ ", "charging"],
    ["ursa://unlock", null],
    ["ursa://lock?confirm=true", null],
    ["https://example.com/ursa://lock", null],
    ["", null]
])("the link %j has the destination %s", async (url, destination) => {
    const { root } = await startSignedIn()

    root.linkStore.handleLink(url)

    expect(getResult(root)).toEqual({ destination, vin: CAR_A.vin })
})

test.each(["heat", "lock"])("Siri's %s link navigates and sends no command", async (destination) => {
    const { phone, api, root } = await startSignedIn()

    root.linkStore.handleLink(getSnapshotCar(phone)[`${destination}Url`])
    await advanceTime(5000)

    expect(root.linkStore.destination).toBe(destination)
    expect(api.getCalls("sendCommand")).toEqual([])
})

test("a reminder links to its car's Charging tab", async () => {
    const app = await startSignedIn()

    await syncReadings(app, CHARGING)

    expect(app.phone.reminderScheduler.pendingReminders[0].content.linkUrl).toBe(`ursa://charging?car=${app.car.profile.carId}`)
})

test("an alert links to its own car, which need not be selected", async () => {
    const { phone, api, url } = await startWithLink()
    api.reportReadings(CAR_B.vin, { chargeState: "fault" })

    await refreshAt(phone, 5)

    expect(phone.recorded.alerts).toMatchObject([{ linkUrl: url }])
})

describe("the launcher's shortcuts", () => {
    test("are those that the selected car supports", async () => {
        const phone = createPhone()
        phone.api.cars = [{ ...CAR_A, capabilities: { ...CAR_A.capabilities, canLock: false } }]

        await startSignedIn(phone)

        expect(phone.recorded.shortcutLists.at(-1)).toEqual([{ id: "heat", label: "Quick Heat", url: "ursa://heat" }])
    })

    test("are removed at sign-out", async () => {
        const { phone, root } = await startSignedIn()

        await root.authStore.signOut()

        expect(phone.recorded.shortcutLists.at(-1)).toEqual([])
    })
})
