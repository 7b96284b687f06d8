import { WidgetData } from "services/widgets/WidgetRenderer"

export interface WidgetConfigurationProps {
    loadData: () => Promise<WidgetData>
    /** Stores the choice, redraws the widget and closes the screen. `null` follows the selected car. */
    onChooseCar: (carId: string | null) => Promise<void>
}
