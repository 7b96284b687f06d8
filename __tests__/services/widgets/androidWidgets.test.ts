const mockStoredValues = new Map()
const mockRegisterTaskHandler = jest.fn()

jest.mock("@react-native-async-storage/async-storage", () => ({
    getItem: async (key) => mockStoredValues.get(key) ?? null,
    setItem: async (key, value) => mockStoredValues.set(key, value),
    removeItem: async (key) => mockStoredValues.delete(key)
}))
jest.mock("react-native-android-widget", () => ({ registerWidgetTaskHandler: mockRegisterTaskHandler, requestWidgetUpdate: jest.fn() }))

const SNAPSHOT = { version: 2, cars: [], missingCarMessage: "First" }
const NEWER_SNAPSHOT = { ...SNAPSHOT, missingCarMessage: "Second" }

const renderSnapshot = (_widgetInfo, data) => data

/** Loads the module with empty memory and the existing storage. */
const startProcess = () => {
    jest.resetModules()
    const { registerAndroidWidgetTask, saveWidgetCar, updateAndroidWidgets } = jest.requireActual("services/widgets/androidWidgets")
    registerAndroidWidgetTask(renderSnapshot)
    const [handleTask] = mockRegisterTaskHandler.mock.lastCall

    return {
        publishSnapshot: (snapshot) => updateAndroidWidgets(snapshot, renderSnapshot),
        saveWidgetCar,
        deleteWidget: (widgetId) => handleTask({ widgetAction: "WIDGET_DELETED", widgetInfo: { widgetId } }),
        runWidgetTask: (widgetId = 1) => new Promise((resolve) => handleTask({ widgetInfo: { widgetId }, renderWidget: resolve }))
    }
}

beforeEach(() => mockStoredValues.clear())

test("draws the snapshot that an earlier process published", async () => {
    await startProcess().publishSnapshot(SNAPSHOT)

    expect(await startProcess().runWidgetTask()).toMatchObject({ snapshot: SNAPSHOT })
})

test("draws without a snapshot when none was published", async () => {
    expect(await startProcess().runWidgetTask()).toMatchObject({ snapshot: null })
})

test("ignores the snapshot that format 1 stored", async () => {
    mockStoredValues.set("widgetSnapshot", '{"version":1,"car":null,"message":"Sign in to Ursa on your phone."}')

    expect(await startProcess().runWidgetTask()).toMatchObject({ snapshot: null })
})

test("ignores a truncated stored snapshot", async () => {
    await startProcess().publishSnapshot(SNAPSHOT)
    mockStoredValues.forEach((value, key) => mockStoredValues.set(key, value.slice(0, -1)))

    expect(await startProcess().runWidgetTask()).toMatchObject({ snapshot: null })
})

test("prefers a snapshot that is published during the storage read", async () => {
    await startProcess().publishSnapshot(SNAPSHOT)
    const { publishSnapshot, runWidgetTask } = startProcess()

    const drawnSnapshot = runWidgetTask()
    await publishSnapshot(NEWER_SNAPSHOT)

    expect(await drawnSnapshot).toMatchObject({ snapshot: NEWER_SNAPSHOT })
})

describe("a widget's car", () => {
    beforeEach(() => startProcess().saveWidgetCar(1, "car-b"))

    test("is kept across processes", async () => {
        expect(await startProcess().runWidgetTask(1)).toMatchObject({ carId: "car-b" })
    })

    test("does not apply to another widget", async () => {
        expect(await startProcess().runWidgetTask(2)).toMatchObject({ carId: null })
    })

    test("can return to the selected car", async () => {
        await startProcess().saveWidgetCar(1, null)

        expect(await startProcess().runWidgetTask(1)).toMatchObject({ carId: null })
    })

    test("is removed with the widget", async () => {
        await startProcess().deleteWidget(1)

        expect(mockStoredValues.size).toBe(0)
    })
})
