const mockStoredValues = new Map()
const mockRegisterTaskHandler = jest.fn()

jest.mock("@react-native-async-storage/async-storage", () => ({
    getItem: async (key) => mockStoredValues.get(key) ?? null,
    setItem: async (key, value) => mockStoredValues.set(key, value)
}))
jest.mock("react-native-android-widget", () => ({ registerWidgetTaskHandler: mockRegisterTaskHandler, requestWidgetUpdate: jest.fn() }))

const SNAPSHOT = { version: 1, car: null, message: "First" }
const NEWER_SNAPSHOT = { ...SNAPSHOT, message: "Second" }

const renderSnapshot = (_widgetInfo, snapshot) => snapshot

/** Loads the module with empty memory and the existing storage. */
const startProcess = () => {
    jest.resetModules()
    const { registerAndroidWidgetTask, updateAndroidWidgets } = jest.requireActual("services/widgets/androidWidgets")
    registerAndroidWidgetTask(renderSnapshot)
    const [handleTask] = mockRegisterTaskHandler.mock.lastCall

    return {
        publishSnapshot: (snapshot) => updateAndroidWidgets(snapshot, renderSnapshot),
        runWidgetTask: () => new Promise((resolve) => handleTask({ widgetInfo: { widgetName: "SmallWidget" }, renderWidget: resolve }))
    }
}

beforeEach(() => mockStoredValues.clear())

test("draws the snapshot that an earlier process published", async () => {
    await startProcess().publishSnapshot(SNAPSHOT)

    expect(await startProcess().runWidgetTask()).toEqual(SNAPSHOT)
})

test("draws without a snapshot when none was published", async () => {
    expect(await startProcess().runWidgetTask()).toBeNull()
})

test("ignores a stored snapshot of another version", async () => {
    await startProcess().publishSnapshot({ ...SNAPSHOT, version: 2 })

    expect(await startProcess().runWidgetTask()).toBeNull()
})

test("ignores a truncated stored snapshot", async () => {
    await startProcess().publishSnapshot(SNAPSHOT)
    mockStoredValues.forEach((value, key) => mockStoredValues.set(key, value.slice(0, -1)))

    expect(await startProcess().runWidgetTask()).toBeNull()
})

test("prefers a snapshot that is published during the storage read", async () => {
    await startProcess().publishSnapshot(SNAPSHOT)
    const { publishSnapshot, runWidgetTask } = startProcess()

    const drawnSnapshot = runWidgetTask()
    await publishSnapshot(NEWER_SNAPSHOT)

    expect(await drawnSnapshot).toEqual(NEWER_SNAPSHOT)
})
