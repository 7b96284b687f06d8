import { faChevronRight } from "@fortawesome/free-solid-svg-icons/faChevronRight"
import AppText from "components/AppText"
import { CarStateProps } from "components/car/CarStateProps"
import Notice from "components/Notice"
import TyreColumn from "components/overview/TyreColumn"
import TyreDiagram from "components/overview/TyreDiagram"
import GroupAge from "components/car/GroupAge"
import SymbolButton from "components/SymbolButton"
import { useBackHandler } from "hooks/useBackHandler"
import { useSelectedCar } from "hooks/useStore"
import { observer } from "mobx-react"
import { getFlaggedWheels, Tyres, WHEELS } from "models/tyres"
import { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import Animated, { SlideInRight } from "react-native-reanimated"
import { translate } from "utils/i18n"
import { colors, radii, spacing } from "utils/theme"

const styles = StyleSheet.create({
    panel: {
        flexGrow: 1,
        justifyContent: "space-between",
        gap: spacing.md,
        padding: spacing.lg,
        borderRadius: radii.panel,
        backgroundColor: colors.surface
    },
    header: { flexDirection: "row", alignItems: "center", paddingLeft: spacing.xs },
    titles: { flex: 1 },
    body: { flexGrow: 1, justifyContent: "center", gap: spacing.lg },
    readings: { flexDirection: "row", justifyContent: "center", gap: spacing.xs },
    diagram: { width: "31%", maxWidth: 128, aspectRatio: 128 / 292 }
})

const describeWarnings = (tyres: Tyres): string[] =>
    WHEELS.flatMap((wheel) => {
        const { warning } = tyres[wheel]

        return warning === "none" ? [] : translate(`TyreSentence_${warning}`, { wheel: translate(`Wheel_${wheel}`) })
    })

interface TyrePanelProps extends CarStateProps {
    onClose: () => void
}

const TyrePanel = ({ state, onClose }: TyrePanelProps): ReactElement => {
    const { tyres } = state
    const { status } = useSelectedCar().freshnessStore.getFreshness("health")
    const flaggedWheels = getFlaggedWheels(tyres)

    useBackHandler(onClose)

    return (
        <Animated.View entering={SlideInRight.duration(220)} style={styles.panel}>
            <View style={styles.header}>
                <View style={styles.titles}>
                    <AppText role="heading" variant="heading">
                        {translate("Tyres_Title")}
                    </AppText>
                    <GroupAge group="health" />
                </View>
                <SymbolButton icon={faChevronRight} label={translate("Tyres_Close")} onPress={onClose} />
            </View>
            <View style={styles.body}>
                {tyres === null && (
                    <AppText color="textSecondary" isCentered>
                        {translate(status === "failed" ? "Tyres_ReadFailed" : "Tyres_NotReported")}
                    </AppText>
                )}
                <View style={styles.readings}>
                    {tyres && <TyreColumn tyres={tyres} side="left" />}
                    <View aria-hidden style={styles.diagram}>
                        <TyreDiagram flaggedWheels={flaggedWheels} />
                    </View>
                    {tyres && <TyreColumn tyres={tyres} side="right" />}
                </View>
            </View>
            {tyres && flaggedWheels.length > 0 && <Notice text={describeWarnings(tyres).join("\n")} />}
        </Animated.View>
    )
}

export default observer(TyrePanel)
