import ActionHint from "components/actions/ActionHint"
import HoldButton from "components/actions/HoldButton"
import { CommandAction, CommandType } from "models/command"
import { ReactElement, useState } from "react"
import { StyleSheet, View } from "react-native"
import { translate } from "utils/i18n"
import { spacing } from "utils/theme"

const styles = StyleSheet.create({
    group: { gap: spacing.sm },
    buttons: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-around", columnGap: spacing.xs, rowGap: spacing.lg }
})

interface ActionButtonsProps {
    actions: CommandAction[]
    buttonSize: number
    /** The action whose button is filled: the running mode, or the screen's main action. */
    highlightedType?: CommandType
}

const ActionButtons = ({ actions, buttonSize, highlightedType }: ActionButtonsProps): ReactElement => {
    const [heldType, setHeldType] = useState<CommandType | null>(null)

    return (
        <View style={styles.group}>
            <View style={styles.buttons}>
                {actions.map((action) => (
                    <HoldButton
                        key={action.type}
                        action={action}
                        size={buttonSize}
                        isHighlighted={action.type === highlightedType}
                        onHoldChange={setHeldType}
                    />
                ))}
            </View>
            <ActionHint types={actions.map(({ type }) => type)} heldType={heldType} idleHint={translate("Hold_Hint")} />
        </View>
    )
}

export default ActionButtons
