import AsyncStorage from "@react-native-async-storage/async-storage"
import { DisplaySnapshot, SNAPSHOT_VERSION } from "models/displaySnapshot"
import { ReactElement } from "react"
import { registerWidgetTaskHandler, requestWidgetUpdate, WidgetInfo } from "react-native-android-widget"
import { WIDGET_NAMES } from "services/platformBridge/constants"
import { WidgetRenderer } from "services/widgets/WidgetRenderer"
import { createErrorLogger } from "utils/logging"
import { parseJson } from "utils/parseJson"
import { z } from "zod"

const logError = createErrorLogger("androidWidgets")

const STORAGE_KEY = "widgetSnapshot"

// Only this module writes the record, so its version identifies its shape.
const versionSchema = z.object({ version: z.literal(SNAPSHOT_VERSION) })
const storedSnapshotSchema = z.custom<DisplaySnapshot>((value) => versionSchema.safeParse(value).success)

// Read at the moment of drawing, so that a slow storage read or widget query cannot draw an older snapshot over a newer one.
let latestSnapshot: DisplaySnapshot | null = null

const loadStoredSnapshot = async (): Promise<DisplaySnapshot | null> => {
    const snapshotJson = await AsyncStorage.getItem(STORAGE_KEY).catch(logError)

    return snapshotJson ? parseJson(snapshotJson, storedSnapshotSchema) : null
}

/** Redraws every widget, and stores `snapshot` for the redraws of a later process. */
export const updateAndroidWidgets = async (snapshot: DisplaySnapshot, renderWidget: WidgetRenderer): Promise<void> => {
    latestSnapshot = snapshot

    const renderLatestSnapshot = (widgetInfo: WidgetInfo): ReactElement => renderWidget(widgetInfo, latestSnapshot, Date.now())

    await Promise.all([
        AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(snapshot)),
        ...Object.values(WIDGET_NAMES).map((widgetName) => requestWidgetUpdate({ widgetName, renderWidget: renderLatestSnapshot }))
    ])
}

/** Handles the system's redraw requests: a widget was added or resized, or its update period has elapsed. */
export const registerAndroidWidgetTask = (renderWidget: WidgetRenderer): void => {
    registerWidgetTaskHandler(async ({ widgetInfo, renderWidget: drawWidget }) => {
        const storedSnapshot = await loadStoredSnapshot()

        drawWidget(renderWidget(widgetInfo, latestSnapshot ?? storedSnapshot, Date.now()))
    })
}
