import DateTimePicker from "@react-native-community/datetimepicker"
import { ReactElement } from "react"
import { DateTimePickerViewProps } from "services/dateTimePicker/DateTimePickerViewProps"

const SystemDateTimePicker = ({ mode, value, maximumDate, onChange }: DateTimePickerViewProps): ReactElement => (
    <DateTimePicker
        display="spinner"
        themeVariant="dark"
        mode={mode}
        value={value}
        maximumDate={maximumDate}
        onValueChange={(_event, date) => onChange(date)}
    />
)

export default SystemDateTimePicker
