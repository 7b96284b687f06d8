import AppText from "components/AppText"
import ConnectorTile from "components/location/ConnectorTile"
import { getStationSubtitle, listStationTerms } from "components/location/describeStation"
import Notice from "components/Notice"
import { useSelectedCar, useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { MeasuredStation } from "models/station"
import { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { translate } from "utils/i18n"
import { colors, radii, spacing } from "utils/theme"

const styles = StyleSheet.create({
    row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
    term: { flexShrink: 1, paddingHorizontal: spacing.md, paddingVertical: 6, borderRadius: radii.card, backgroundColor: colors.surfaceRaised }
})

interface StationDetailsProps {
    station: MeasuredStation
}

/** What the data says about a station, and nothing else. */
const StationDetails = ({ station }: StationDetailsProps): ReactElement => {
    const { units } = useStore().settingsStore
    const { list } = useSelectedCar().stationStore
    const terms = listStationTerms(station)

    return (
        <>
            <AppText color="textSecondary">{getStationSubtitle(station, units)}</AppText>
            {station.isBeyondRange && <Notice text={translate("Station_BeyondRangeText")} />}
            {station.connectors.length > 0 && (
                <View style={styles.row}>
                    {station.connectors.map((connector) => (
                        <ConnectorTile key={`${connector.type} ${connector.maxPowerKw}`} connector={connector} />
                    ))}
                </View>
            )}
            {terms.length > 0 && (
                <View style={styles.row}>
                    {terms.map((term) => (
                        <View key={term} style={styles.term}>
                            <AppText variant="captionBold">{term}</AppText>
                        </View>
                    ))}
                </View>
            )}
            <AppText variant="caption" color="textSecondary">
                {translate("Station_NotLive")} {list?.attribution}
            </AppText>
        </>
    )
}

export default observer(StationDetails)
