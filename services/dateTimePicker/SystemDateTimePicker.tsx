import { DateTimePickerAndroid } from "@react-native-community/datetimepicker"
import { useEffect, useEffectEvent } from "react"
import { DateTimePickerViewProps } from "services/dateTimePicker/DateTimePickerViewProps"

/** Android's dialog. The library's component would reset the selection on each render. */
const SystemDateTimePicker = ({ mode, value, maximumDate, is24Hour, onChange, onClose }: DateTimePickerViewProps): null => {
    const openDialog = useEffectEvent(() =>
        DateTimePickerAndroid.open({
            mode,
            value,
            maximumDate,
            is24Hour,
            onDismiss: onClose,
            onValueChange: (_event, date) => {
                onChange(date)
                onClose()
            }
        })
    )

    useEffect(() => {
        openDialog()

        return () => {
            DateTimePickerAndroid.dismiss(mode)
        }
    }, [mode])

    return null
}

export default SystemDateTimePicker
