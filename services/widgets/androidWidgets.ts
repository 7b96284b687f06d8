import AsyncStorage from "@react-native-async-storage/async-storage"
import { DisplaySnapshot, SNAPSHOT_VERSION } from "models/displaySnapshot"
import { ReactElement } from "react"
import { registerWidgetTaskHandler, requestWidgetUpdate, WidgetInfo } from "react-native-android-widget"
import { WIDGET_NAMES } from "services/platformBridge/constants"
import { WidgetData, WidgetRenderer } from "services/widgets/WidgetRenderer"
import { createErrorLogger } from "utils/logging"
import { parseJson } from "utils/parseJson"
import { z } from "zod"

const logError = createErrorLogger("androidWidgets")

const SNAPSHOT_KEY = "widgetSnapshot"
const CAR_KEY_PREFIX = "widgetCar/"

// Only this module writes the record, so its version identifies its shape. Each process start replaces one of another version.
const versionSchema = z.object({ version: z.literal(SNAPSHOT_VERSION) })
const storedSnapshotSchema = z.custom<DisplaySnapshot>((value) => versionSchema.safeParse(value).success)

// Read at the moment of drawing, so that a slow storage read or widget query cannot draw an older snapshot over a newer one.
let latestSnapshot: DisplaySnapshot | null = null

const loadStoredSnapshot = async (): Promise<DisplaySnapshot | null> => {
    const snapshotJson = await AsyncStorage.getItem(SNAPSHOT_KEY)

    return snapshotJson ? parseJson(snapshotJson, storedSnapshotSchema) : null
}

export const loadWidgetData = async (widgetId: number): Promise<WidgetData> => {
    try {
        const [storedSnapshot, carId] = await Promise.all([latestSnapshot ?? loadStoredSnapshot(), AsyncStorage.getItem(CAR_KEY_PREFIX + widgetId)])

        return { snapshot: latestSnapshot ?? storedSnapshot, carId }
    } catch (error) {
        // Without its `carId`, the widget could show the wrong car.
        logError(error)

        return { snapshot: null, carId: null }
    }
}

/** With a `carId` of `null`, the widget follows the selected car. */
export const saveWidgetCar = (widgetId: number, carId: string | null): Promise<void> =>
    carId === null ? AsyncStorage.removeItem(CAR_KEY_PREFIX + widgetId) : AsyncStorage.setItem(CAR_KEY_PREFIX + widgetId, carId)

/** Redraws every widget, and stores `snapshot` for the redraws of a later process. */
export const updateAndroidWidgets = async (snapshot: DisplaySnapshot, renderWidget: WidgetRenderer): Promise<void> => {
    latestSnapshot = snapshot

    const renderLatestSnapshot = async (widgetInfo: WidgetInfo): Promise<ReactElement> =>
        renderWidget(widgetInfo, await loadWidgetData(widgetInfo.widgetId), Date.now())

    await Promise.all([
        AsyncStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot)),
        ...Object.values(WIDGET_NAMES).map((widgetName) => requestWidgetUpdate({ widgetName, renderWidget: renderLatestSnapshot }))
    ])
}

/** Handles the system's requests: a widget was added, resized or deleted, or its update period has elapsed. */
export const registerAndroidWidgetTask = (renderWidget: WidgetRenderer): void => {
    registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget: drawWidget }) => {
        if (widgetAction === "WIDGET_DELETED") {
            await saveWidgetCar(widgetInfo.widgetId, null).catch(logError)
        } else {
            drawWidget(renderWidget(widgetInfo, await loadWidgetData(widgetInfo.widgetId), Date.now()))
        }
    })
}
