import { NativeModules } from "react-native"

/** Reports one placed widget of each name. */
export const nativeAndroidWidget = {
    drawWidgetById: jest.fn(),
    finishWidgetConfiguration: jest.fn(),
    getWidgetInfo: jest.fn(async (widgetName) => [{ widgetName, widgetId: 1 }])
}

NativeModules.AndroidWidget = nativeAndroidWidget
