import { faBolt } from "@fortawesome/free-solid-svg-icons/faBolt"
import Icon from "components/Icon"
import { Position } from "models/position"
import { ReactElement, ReactNode, useImperativeHandle } from "react"
import { Pressable, StyleSheet, View } from "react-native"
import Svg, { Path } from "react-native-svg"
import { MapViewProps } from "services/map/MapViewProps"
import { colors, radii } from "utils/theme"

const PIXELS_PER_DEGREE_LATITUDE = 26_000
const MARKER_SIZE = 56

const styles = StyleSheet.create({
    map: { flex: 1, overflow: "hidden", alignItems: "center", justifyContent: "center", backgroundColor: "#20232b" },
    marker: { position: "absolute", width: MARKER_SIZE, height: MARKER_SIZE, alignItems: "center", justifyContent: "center" },
    station: { padding: 8, borderRadius: radii.round, borderWidth: 2, borderColor: colors.text, backgroundColor: colors.station },
    user: { width: 18, height: 18, borderRadius: radii.round, borderWidth: 3, borderColor: colors.text, backgroundColor: colors.accent }
})

/** Draws the pins at a fixed scale around the car, over invented streets. */
const PreviewMap = ({
    ref,
    carPosition,
    carPin,
    userPosition,
    stations,
    selectedStationId,
    onStationPress,
    onBackgroundPress
}: MapViewProps): ReactElement => {
    useImperativeHandle(ref, () => ({ showPositions: () => undefined }))

    const renderMarker = (key: string, { lat, lon }: Position, content: ReactNode): ReactElement => {
        const translateX = (lon - carPosition.lon) * Math.cos((lat * Math.PI) / 180) * PIXELS_PER_DEGREE_LATITUDE
        const translateY = (carPosition.lat - lat) * PIXELS_PER_DEGREE_LATITUDE

        return (
            <View key={key} style={[styles.marker, { transform: [{ translateX }, { translateY }] }]}>
                {content}
            </View>
        )
    }

    return (
        <View style={styles.map}>
            <Pressable testID="map-background" style={StyleSheet.absoluteFill} onPress={onBackgroundPress}>
                <Svg width="100%" height="100%" viewBox="0 0 400 800" preserveAspectRatio="xMidYMid slice">
                    <Path d="M-20 560 C100 480 200 620 420 530" fill="none" stroke="#15304b" strokeWidth={44} />
                    <Path d="M0 330 L400 260 M60 0 L130 800 M340 0 L300 800" fill="none" stroke="#353945" strokeWidth={9} />
                    <Path d="M0 180 L400 130 M0 450 L400 390 M205 0 L225 510 M0 690 L400 660" fill="none" stroke="#353945" strokeWidth={4} />
                </Svg>
            </Pressable>
            {stations.map((station) =>
                renderMarker(
                    station.id,
                    station,
                    <Pressable
                        role="button"
                        aria-label={`Pin: ${station.name ?? station.id}`}
                        style={styles.station}
                        onPress={() => onStationPress(station.id)}
                    >
                        <Icon icon={faBolt} size={station.id === selectedStationId ? 24 : 15} />
                    </Pressable>
                )
            )}
            {userPosition && renderMarker("user", userPosition, <View testID="user-pin" style={styles.user} />)}
            {renderMarker("car", carPosition, carPin)}
        </View>
    )
}

export default PreviewMap
