import RowContent, { RowTextProps } from "components/RowContent"
import SwitchIndicator from "components/SwitchIndicator"
import Touchable from "components/Touchable"
import { ReactElement } from "react"

interface SwitchRowProps extends RowTextProps {
    isOn: boolean
    isDisabled?: boolean
    onChange: (isOn: boolean) => void
}

/** The whole row is the switch, for touch and for screen readers. */
const SwitchRow = ({ isOn, isDisabled = false, onChange, ...textProps }: SwitchRowProps): ReactElement => (
    <Touchable role="switch" aria-checked={isOn} disabled={isDisabled} onPress={() => onChange(!isOn)}>
        <RowContent {...textProps}>
            <SwitchIndicator isOn={isOn} isDisabled={isDisabled} />
        </RowContent>
    </Touchable>
)

export default SwitchRow
