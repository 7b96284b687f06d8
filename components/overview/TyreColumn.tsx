import { faTriangleExclamation } from "@fortawesome/free-solid-svg-icons/faTriangleExclamation"
import AppText from "components/AppText"
import Icon from "components/Icon"
import { useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { Tyres, Wheel } from "models/tyres"
import { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { formatPressure } from "utils/formatMeasurement"
import { translate } from "utils/i18n"
import { spacing } from "utils/theme"

const WHEELS_BY_SIDE: Record<"left" | "right", Wheel[]> = { left: ["fl", "rl"], right: ["fr", "rr"] }

const styles = StyleSheet.create({
    column: { flex: 1, justifyContent: "space-around", gap: spacing.lg },
    left: { alignItems: "flex-start" },
    right: { alignItems: "flex-end" },
    status: { flexDirection: "row", alignItems: "center", gap: spacing.xs }
})

interface TyreColumnProps {
    tyres: Tyres
    side: "left" | "right"
}

/** The front and rear readings of one side of the car. */
const TyreColumn = ({ tyres, side }: TyreColumnProps): ReactElement => {
    const { units } = useStore().settingsStore

    const renderReading = (wheel: Wheel): ReactElement => {
        const { kpa, warning } = tyres[wheel]
        const isFlagged = warning !== "none"
        const name = translate(`Wheel_${wheel}`)
        const pressure = formatPressure(kpa, units)
        const status = translate(`TyreWarning_${warning}`)

        return (
            <View key={wheel} accessible aria-label={`${name}, ${pressure}, ${status}`} style={styles[side]}>
                <AppText variant="caption" color="textSecondary" style={{ textAlign: side }}>
                    {name}
                </AppText>
                <AppText variant="title" color={isFlagged ? "warning" : "text"} style={{ textAlign: side }}>
                    {pressure}
                </AppText>
                <View style={styles.status}>
                    {isFlagged && <Icon icon={faTriangleExclamation} size={12} color="warning" />}
                    <AppText variant="caption" color={isFlagged ? "warning" : "textSecondary"}>
                        {status}
                    </AppText>
                </View>
            </View>
        )
    }

    return <View style={styles.column}>{WHEELS_BY_SIDE[side].map(renderReading)}</View>
}

export default observer(TyreColumn)
