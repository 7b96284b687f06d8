import { nativeAndroidWidget } from "__tests__/support/device/nativeAndroidWidget"
import { renderWidget } from "components/widgets/renderWidget"
import { requestWidgetUpdate } from "react-native-android-widget"
import { faClock } from "@fortawesome/free-solid-svg-icons/faClock"
import { faLock } from "@fortawesome/free-solid-svg-icons/faLock"
import { faLockOpen } from "@fortawesome/free-solid-svg-icons/faLockOpen"
import { buildMessageSnapshot } from "services/snapshot/buildDisplaySnapshot"

// The library draws nothing on iOS, so both Jest projects load it as on Android.
jest.mock("react-native-android-widget", () => {
    jest.requireActual("react-native").Platform.OS = "android"

    return jest.requireActual("react-native-android-widget")
})

const NOW = Date.parse("2027-01-07T14:35:00Z")
const STALE_FROM = Date.parse("2027-01-07T15:30:00Z")
const MIDNIGHT = Date.parse("2027-01-08T00:00:00Z")

const ENTRY = {
    validFrom: 0,
    isStale: false,
    batteryPct: 64,
    batteryText: "64",
    batteryUnitText: "%",
    rangeText: "312 km",
    powerText: "11 kW",
    headlineText: "Snow · 64%",
    linkUrl: "ursa://charging?car=car",
    updatedText: "Updated 14:30",
    statusText: "Charging · complete at 15:40",
    completeAtText: "15:40",
    lockText: "Locked"
}
const CAR = {
    carId: "car",
    nickname: "Snow",
    targetPct: 80,
    locked: true,
    allowedActions: [],
    actionsHint: null,
    command: null,
    timeline: [
        ENTRY,
        { ...ENTRY, validFrom: STALE_FROM, isStale: true },
        { ...ENTRY, validFrom: MIDNIGHT, isStale: true, updatedText: "Updated Thursday 14:30", statusText: "Charging · complete at Thursday 15:40" }
    ]
}

const createSnapshot = (car = {}) => ({
    cars: [
        { ...CAR, ...car },
        { ...CAR, carId: "other", nickname: "Ice" }
    ],
    selectedCarId: "car",
    missingCarMessage: "Car not in Ursa."
})
const flattenTree = (node) => [node.props, ...node.children.flatMap(flattenTree)]

/** Returns the values that the library passes to its native renderer. */
const drawWidget = async (widgetName, { snapshot = createSnapshot(), carId = null, now = NOW, height = 180 } = {}) => {
    await requestWidgetUpdate({ widgetName, renderWidget: (widgetInfo) => renderWidget({ ...widgetInfo, height }, { snapshot, carId }, now) })
    const views = flattenTree(nativeAndroidWidget.drawWidgetById.mock.lastCall[0].light)
    const collectValues = (key) => views.flatMap((view) => view[key] ?? [])

    return {
        root: views[0],
        texts: collectValues("text"),
        icons: collectValues("svgString"),
        weights: collectValues("weight"),
        fontSizes: collectValues("fontSize")
    }
}

beforeEach(() => jest.clearAllMocks())

describe.each(["SmallWidget", "MediumWidget"])("%s", (widgetName) => {
    test("opens the entry's link on a tap", async () => {
        const { root } = await drawWidget(widgetName)

        expect(root).toMatchObject({ clickAction: "OPEN_URI", clickActionData: { uri: "ursa://charging?car=car" } })
    })

    test.each([
        [true, faLock],
        [false, faLockOpen]
    ])("shows the icon for locked %s", async (locked, expectedIcon) => {
        const { icons } = await drawWidget(widgetName, { snapshot: createSnapshot({ locked }) })

        expect(icons).toEqual([expect.stringContaining(expectedIcon.icon[4])])
    })

    test("shows no icon for an unknown lock state", async () => {
        const { icons } = await drawWidget(widgetName, { snapshot: createSnapshot({ locked: null }) })

        expect(icons).toEqual([])
    })

    test("fills the bar to the battery level", async () => {
        const { weights } = await drawWidget(widgetName)

        expect(weights.join()).toContain("64,36")
    })

    test("gives TalkBack the battery level and lock state", async () => {
        const { root } = await drawWidget(widgetName)

        expect(root.accessibilityLabel).toMatch(/^Snow · 64%.*Locked/)
    })

    test("shrinks the battery figure in a low widget", async () => {
        const { fontSizes } = await drawWidget(widgetName, { height: 110 })

        expect(Math.max(...fontSizes)).toBe(28)
    })

    test("shows only the message when signed out", async () => {
        const { texts } = await drawWidget(widgetName, { snapshot: buildMessageSnapshot("Sign in to Ursa on your phone.") })

        expect(texts).toEqual(["Sign in to Ursa on your phone."])
    })

    test("shows the car that it is tied to", async () => {
        const { texts } = await drawWidget(widgetName, { carId: "other" })

        expect(texts[0]).toBe("Ice")
    })

    test("shows only a message when its car was removed", async () => {
        const { texts } = await drawWidget(widgetName, { carId: "removed" })

        expect(texts).toEqual(["Car not in Ursa."])
    })

    test("asks the owner to open the app when there is no snapshot", async () => {
        const { texts } = await drawWidget(widgetName, { snapshot: null })

        expect(texts).toEqual(["Open Ursa on your phone."])
    })

    test("names the day of stale data before midnight, since the bitmap can outlast it", async () => {
        const { texts } = await drawWidget(widgetName, { now: STALE_FROM })

        expect(texts).toContain("Updated Thursday 14:30")
    })
})

test("SmallWidget shows the nickname and battery level", async () => {
    const { texts } = await drawWidget("SmallWidget")

    expect(texts).toEqual(["Snow", "64", "%"])
})

test("a low SmallWidget replaces the bar with the time of stale data", async () => {
    const { texts, weights } = await drawWidget("SmallWidget", { now: STALE_FROM, height: 110 })

    expect(texts).toContain("Updated Thursday 14:30")
    expect(weights).not.toContain(64)
})

test("MediumWidget adds the update time, range and charging state", async () => {
    const { texts } = await drawWidget("MediumWidget")

    expect(texts).toEqual(["Snow", "Updated Thursday 14:30", "64", "%", "312 km", "Charging · complete at 15:40"])
})

test("MediumWidget marks stale data with a clock", async () => {
    const { icons } = await drawWidget("MediumWidget", { now: STALE_FROM })

    expect(icons).toContainEqual(expect.stringContaining(faClock.icon[4]))
})

test("MediumWidget marks the charge limit", async () => {
    const { weights } = await drawWidget("MediumWidget")
    const [weightBeforeMarker, weightAfterMarker] = weights.slice(-2)

    expect(weightBeforeMarker).toBe(80)
    expect(weightAfterMarker).toBe(20)
})

test("MediumWidget shows the status of the current timeline entry", async () => {
    const { texts } = await drawWidget("MediumWidget", { now: MIDNIGHT })

    expect(texts).toContain("Charging · complete at Thursday 15:40")
})
