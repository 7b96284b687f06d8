import ActionButtons from "components/actions/ActionButtons"
import CommandFailureNotice from "components/actions/CommandFailureNotice"
import { CarStateProps } from "components/car/CarStateProps"
import { ChargeSettingType, describeSetting } from "components/charging/describeCharging"
import Footnote from "components/Footnote"
import SettingStatus from "components/SettingStatus"
import { useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { CommandAction } from "models/command"
import { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { translate } from "utils/i18n"
import { spacing } from "utils/theme"

const styles = StyleSheet.create({ status: { paddingHorizontal: spacing.xs } })

interface SettingFooterProps extends CarStateProps {
    type: ChargeSettingType
    /** `null` while there is nothing to save. */
    action: CommandAction | null
    /** Shown in place of the button. */
    hint: string
}

/** The end of a setting's editor: the value in the car, a refusal, and the hold that saves. */
const SettingFooter = ({ state, type, action, hint }: SettingFooterProps): ReactElement => {
    const { activeText, pendingText } = describeSetting(type, state, useStore().settingsStore.units)

    // The key cancels a hold when the value changes under it.
    return (
        <>
            <View style={styles.status}>
                <SettingStatus
                    activeText={activeText && translate("ChargeSetting_InCar", { value: activeText })}
                    pendingText={pendingText}
                    failedCommand={null}
                />
            </View>
            <CommandFailureNotice type={type} />
            {action ? (
                <ActionButtons key={JSON.stringify(action)} actions={[action]} highlightedType={type} buttonSize={64} />
            ) : (
                <Footnote text={pendingText === null ? hint : translate("Command_WaitingDetail")} />
            )}
        </>
    )
}

export default observer(SettingFooter)
