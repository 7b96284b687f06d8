import PillButton from "components/PillButton"
import RowContent from "components/RowContent"
import { screenStyles } from "components/ScrollScreen"
import { useAnnouncement } from "hooks/useAnnouncement"
import { useSelectedCar } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { translate } from "utils/i18n"
import { colors, radii, spacing } from "utils/theme"

const styles = StyleSheet.create({
    bar: { flexGrow: 0, paddingBottom: spacing.sm },
    outline: { borderWidth: 1, borderColor: colors.warning, borderRadius: radii.row + 1 }
})

/** It lies outside the scrolling content, so that it is always in view and moves no control under the finger. */
const ClimateDraftBar = (): ReactElement | null => {
    const { climateRunStore, commandStore } = useSelectedCar()
    const refusal = commandStore.getRefusal("seatToggle")
    const title = translate("ClimateDraft_Title")

    useAnnouncement(climateRunStore.needsApply ? title : null)

    if (!climateRunStore.needsApply) {
        return null
    }

    return (
        <View style={[screenStyles.content, styles.bar]}>
            <View style={styles.outline}>
                <RowContent title={title} hint={refusal ? translate(`CommandRefusal_${refusal}`) : commandStore.getLastFailure("seatToggle")?.error}>
                    <PillButton title={translate("ClimateDraft_Apply")} isBusy={refusal === "busy"} onPress={() => climateRunStore.applyDraft()} />
                </RowContent>
            </View>
        </View>
    )
}

export default observer(ClimateDraftBar)
