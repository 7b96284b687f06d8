import { IconDefinition } from "@fortawesome/fontawesome-common-types"
import { faChevronRight } from "@fortawesome/free-solid-svg-icons/faChevronRight"
import Icon from "components/Icon"
import RowContent, { RowTextProps } from "components/RowContent"
import Touchable from "components/Touchable"
import { ReactElement } from "react"

interface LinkRowProps extends RowTextProps {
    /** Replaces the chevron when the row does something other than open a screen. */
    action?: { icon: IconDefinition; label: string }
    onPress: () => void
}

const LinkRow = ({ action, onPress, ...textProps }: LinkRowProps): ReactElement => (
    <Touchable accessibilityHint={action?.label} onPress={onPress}>
        <RowContent {...textProps}>
            {action ? <Icon icon={action.icon} size={24} color="accent" /> : <Icon icon={faChevronRight} size={13} color="textSecondary" />}
        </RowContent>
    </Touchable>
)

export default LinkRow
