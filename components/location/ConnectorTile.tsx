import AppText from "components/AppText"
import { getConnectorTitle } from "components/location/describeStation"
import { Connector, isDcConnector } from "models/station"
import { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { formatPower } from "utils/formatMeasurement"
import { translate } from "utils/i18n"
import { colors, radii, spacing } from "utils/theme"

const styles = StyleSheet.create({
    tile: {
        flexGrow: 1,
        flexBasis: "40%",
        justifyContent: "center",
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderRadius: radii.row,
        backgroundColor: colors.surfaceRaised
    }
})

interface ConnectorTileProps {
    connector: Connector
}

const ConnectorTile = ({ connector }: ConnectorTileProps): ReactElement => (
    <View accessible style={styles.tile}>
        <AppText variant="caption">{getConnectorTitle(connector)}</AppText>
        {connector.maxPowerKw !== null && <AppText variant="title">{formatPower(connector.maxPowerKw)}</AppText>}
        {connector.maxPowerKw === null && isDcConnector(connector) && <AppText variant="title">{translate("Station_Rapid")}</AppText>}
    </View>
)

export default ConnectorTile
