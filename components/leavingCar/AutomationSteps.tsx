import AppText from "components/AppText"
import PillButton from "components/PillButton"
import { useStore } from "hooks/useStore"
import { AUTOMATION_WAIT_SECONDS } from "models/leavingCar"
import { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { translate } from "utils/i18n"
import { colors, radii, spacing } from "utils/theme"

const SHORTCUTS_APP_URL = "shortcuts://"
const STEPS = ["Open", "Trigger", "Wait", "Refresh"] as const

const styles = StyleSheet.create({
    steps: { gap: spacing.lg, padding: spacing.lg, borderRadius: radii.row, backgroundColor: colors.surface },
    step: { flexDirection: "row", alignItems: "baseline", gap: spacing.md },
    stepText: { flex: 1 }
})

/** An app cannot create a Shortcuts automation, so this tells the owner how. */
const AutomationSteps = (): ReactElement => {
    const { linkStore } = useStore()

    return (
        <>
            <AppText color="textSecondary">{translate("LeavingCar_AutomationText")}</AppText>
            <View style={styles.steps}>
                {STEPS.map((step, index) => (
                    <View key={step} accessible style={styles.step}>
                        <AppText variant="label" color="accent">
                            {index + 1}
                        </AppText>
                        <AppText style={styles.stepText}>{translate(`LeavingCar_Step${step}`, { seconds: AUTOMATION_WAIT_SECONDS })}</AppText>
                    </View>
                ))}
            </View>
            <PillButton
                title={translate("LeavingCar_OpenShortcuts")}
                onPress={() => linkStore.openExternalUrl(SHORTCUTS_APP_URL, translate("LeavingCar_ShortcutsApp"))}
            />
        </>
    )
}

export default AutomationSteps
