import AppText from "components/AppText"
import { useSelectedCar } from "hooks/useStore"
import { observer } from "mobx-react"
import { CommandType } from "models/command"
import { ReactElement } from "react"
import { View } from "react-native"
import { describeCommand } from "utils/describeCommand"
import { translate } from "utils/i18n"

interface ActionHintProps {
    types: readonly CommandType[]
    heldType: CommandType | null
    idleHint: string
}

/** The line under a group of actions: how to use them, what is happening, or why they are disabled. */
const ActionHint = ({ types, heldType, idleHint }: ActionHintProps): ReactElement => {
    const { commandStore, syncStore } = useSelectedCar()
    const unsupportedTitles = types.filter((type) => commandStore.getRefusal(type) === "unsupported").map((type) => translate(`Action_${type}`))

    const getHint = (): string => {
        if (commandStore.activeCommand) {
            return describeCommand(commandStore.activeCommand)
        }

        if (syncStore.isOffline) {
            return translate("Hold_Offline")
        }

        return heldType ? translate("Hold_KeepHolding", { verb: translate(`ActionVerb_${heldType}`) }) : idleHint
    }

    return (
        <View>
            <AppText variant="caption" color={commandStore.activeCommand ? "accent" : "textSecondary"} isCentered>
                {getHint()}
            </AppText>
            {unsupportedTitles.length > 0 && (
                <AppText variant="caption" color="textSecondary" isCentered>
                    {translate("Hold_Unsupported", { actions: unsupportedTitles.join(", ") })}
                </AppText>
            )}
        </View>
    )
}

export default observer(ActionHint)
