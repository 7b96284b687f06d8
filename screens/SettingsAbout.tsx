import AppText from "components/AppText"
import FigureCard from "components/FigureCard"
import ScrollScreen from "components/ScrollScreen"
import PrivacyPolicyRow from "components/settings/PrivacyPolicyRow"
import { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { translate } from "utils/i18n"
import { colors, radii, spacing } from "utils/theme"
import { version } from "../package.json"

const SECTIONS = ["Independence", "Privacy", "Credits"] as const

const styles = StyleSheet.create({
    section: { gap: spacing.xs, padding: spacing.lg, borderRadius: radii.row, backgroundColor: colors.surface }
})

const SettingsAbout = (): ReactElement => (
    <ScrollScreen placement="stack">
        <FigureCard figure={{ value: translate("App_Name"), unit: "" }}>
            <AppText color="textOnPrimary">{translate("About_Version", { version })}</AppText>
        </FigureCard>
        {SECTIONS.map((section) => (
            <View key={section} style={styles.section}>
                <AppText role="heading" variant="heading">
                    {translate(`About_${section}Title`)}
                </AppText>
                <AppText color="textSecondary">{translate(`About_${section}Text`)}</AppText>
            </View>
        ))}
        <PrivacyPolicyRow />
    </ScrollScreen>
)

export default SettingsAbout
