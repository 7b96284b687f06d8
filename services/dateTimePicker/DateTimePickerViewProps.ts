/** The picker is open while it is mounted: wheels in place on iOS, a dialog on Android. */
export interface DateTimePickerViewProps {
    mode: "date" | "time"
    value: Date
    maximumDate?: Date
    /** iOS follows the system's setting instead. */
    is24Hour: boolean
    onChange(value: Date): void
    /** Called when a dialog closes, with or without a choice. */
    onClose(): void
}
