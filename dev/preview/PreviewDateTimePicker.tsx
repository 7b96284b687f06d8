import { format } from "date-fns/format"
import { parse } from "date-fns/parse"
import { createElement, ReactElement } from "react"
import { DateTimePickerViewProps } from "services/dateTimePicker/DateTimePickerViewProps"

const PATTERN_BY_MODE = { date: "yyyy-MM-dd", time: "HH:mm" }

const PreviewDateTimePicker = ({ mode, value, onChange }: DateTimePickerViewProps): ReactElement =>
    createElement("input", {
        type: mode,
        value: format(value, PATTERN_BY_MODE[mode]),
        style: { colorScheme: "dark", fontSize: 17, padding: 10 },
        onChange: ({ target }: { target: { value: string } }) => target.value && onChange(parse(target.value, PATTERN_BY_MODE[mode], value))
    })

export default PreviewDateTimePicker
