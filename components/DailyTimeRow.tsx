import DateTimeRow from "components/DateTimeRow"
import { RowTextProps } from "components/RowContent"
import { DailyTime, getDailyTime, toReferenceDate } from "models/dailyTime"
import { ReactElement } from "react"

interface DailyTimeRowProps extends RowTextProps {
    value: DailyTime
    onChange: (value: DailyTime) => void
}

const DailyTimeRow = ({ value, onChange, ...textProps }: DailyTimeRowProps): ReactElement => (
    <DateTimeRow mode="time" value={toReferenceDate(value)} onChange={(date) => onChange(getDailyTime(date))} {...textProps} />
)

export default DailyTimeRow
