import { faCheck } from "@fortawesome/free-solid-svg-icons/faCheck"
import Icon from "components/Icon"
import RowContent, { RowTextProps } from "components/RowContent"
import Touchable from "components/Touchable"
import { ReactElement } from "react"

interface RadioRowProps extends RowTextProps {
    isSelected: boolean
    onPress: () => void
}

const RadioRow = ({ isSelected, onPress, ...textProps }: RadioRowProps): ReactElement => (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress}>
        <RowContent {...textProps}>{isSelected && <Icon icon={faCheck} color="accent" />}</RowContent>
    </Touchable>
)

export default RadioRow
