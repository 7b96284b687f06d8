import RowContent, { RowTextProps } from "components/RowContent"
import Touchable from "components/Touchable"
import ValuePill from "components/ValuePill"
import { useCloseOnLock } from "hooks/useCloseOnLock"
import { useNativeViews } from "hooks/useNativeViews"
import { useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement, useState } from "react"
import { Keyboard } from "react-native"
import { DateTimePickerViewProps } from "services/dateTimePicker/DateTimePickerViewProps"
import { formatClockTime } from "utils/formatTime"
import { i18n } from "utils/i18n"

type DateTimeRowProps = RowTextProps & Pick<DateTimePickerViewProps, "mode" | "value" | "maximumDate" | "onChange">

/** A row that opens the system's picker. Only the part of the new value that `mode` names is meaningful. */
const DateTimeRow = ({ mode, value, maximumDate, onChange, ...textProps }: DateTimeRowProps): ReactElement => {
    const { DateTimePickerView } = useNativeViews()
    const { units } = useStore().settingsStore
    const [isOpen, setIsOpen] = useState(false)

    const closePicker = (): void => setIsOpen(false)

    useCloseOnLock(closePicker)

    const togglePicker = (): void => {
        Keyboard.dismiss()
        setIsOpen(!isOpen)
    }

    return (
        <>
            <Touchable aria-expanded={isOpen} onPress={togglePicker}>
                <RowContent {...textProps}>
                    <ValuePill text={mode === "time" ? formatClockTime(value.getTime(), units) : i18n.strftime(value, "%-d %b %Y")} />
                </RowContent>
            </Touchable>
            {isOpen && (
                <DateTimePickerView
                    mode={mode}
                    value={value}
                    maximumDate={maximumDate}
                    is24Hour={units.clock === "24h"}
                    onChange={onChange}
                    onClose={closePicker}
                />
            )}
        </>
    )
}

export default observer(DateTimeRow)
