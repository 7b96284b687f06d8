import { ComponentType, createElement } from "react"
import { registerWidgetConfigurationScreen } from "react-native-android-widget"
import { loadWidgetData, saveWidgetCar } from "services/widgets/androidWidgets"
import { WidgetConfigurationProps } from "services/widgets/WidgetConfigurationProps"
import { WidgetRenderer } from "services/widgets/WidgetRenderer"

/** `loadScreen` is called only when Android opens the configuration activity. */
export const registerWidgetConfiguration = (loadScreen: () => ComponentType<WidgetConfigurationProps>, renderWidget: WidgetRenderer): void =>
    registerWidgetConfigurationScreen(({ widgetInfo, renderWidget: drawWidget, setResult }) =>
        createElement(loadScreen(), {
            loadData: () => loadWidgetData(widgetInfo.widgetId),
            onChooseCar: async (carId) => {
                await saveWidgetCar(widgetInfo.widgetId, carId)
                drawWidget(renderWidget(widgetInfo, await loadWidgetData(widgetInfo.widgetId), Date.now()))
                setResult("ok")
            }
        })
    )
