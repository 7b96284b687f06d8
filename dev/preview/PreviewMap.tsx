import { Position } from "models/position"
import { MeasuredStation } from "models/station"
import { ReactElement, useImperativeHandle, useState } from "react"
import { ImageBackground, Pressable, StyleSheet, Text, View, ViewStyle } from "react-native"
import Svg, { Path } from "react-native-svg"
import { getStationPin } from "services/map/getStationPin"
import { MapViewProps } from "services/map/MapViewProps"
import { PIN_IMAGES } from "services/map/pinImages"
import { colors, radii } from "utils/theme"

const PIXELS_PER_DEGREE_LATITUDE = 26_000
const MOVE_STEP_DEGREES = 0.025

const styles = StyleSheet.create({
    map: { flex: 1, overflow: "hidden", alignItems: "center", justifyContent: "center", backgroundColor: "#20232b" },
    label: { marginLeft: 14, color: colors.textOnPrimary, fontSize: 14, lineHeight: 32, fontWeight: "700", textAlign: "center" },
    car: { width: 54, height: 54 },
    user: { width: 18, height: 18, borderRadius: radii.round, borderWidth: 3, borderColor: colors.text, backgroundColor: colors.accent }
})

/** Draws the pins at a fixed scale over invented streets, without clusters. A long press stands in for a drag to the east. */
const PreviewMap = ({ ref, carPosition, userPosition, stations, selectedStation, contentInsets, ...handlers }: MapViewProps): ReactElement => {
    const [chosenCenter, setChosenCenter] = useState<Position | null>(null)
    const center = chosenCenter ?? carPosition

    useImperativeHandle(ref, () => ({ showPositions: () => setChosenCenter(null), panTo: setChosenCenter }))

    const moveEast = (): void => {
        const nextCenter = { lat: center.lat, lon: center.lon + MOVE_STEP_DEGREES }

        setChosenCenter(nextCenter)
        handlers.onMove(nextCenter)
    }

    const getMarkerStyle = ({ lat, lon }: Position, scale = 1): ViewStyle => {
        const translateX = (lon - center.lon) * Math.cos((lat * Math.PI) / 180) * PIXELS_PER_DEGREE_LATITUDE
        const translateY = (center.lat - lat) * PIXELS_PER_DEGREE_LATITUDE + (contentInsets.top - contentInsets.bottom) / 2

        return { position: "absolute", transform: [{ translateX }, { translateY }, { scale }] }
    }

    const renderStation = (station: MeasuredStation): ReactElement => {
        const { image, label } = getStationPin(station)

        return (
            <Pressable
                key={station.id}
                role="button"
                aria-label={`Pin: ${station.name ?? station.id}`}
                style={getMarkerStyle(station, station.id === selectedStation?.id ? 1.3 : 1)}
                onPress={() => handlers.onStationPress(station.id)}
            >
                <ImageBackground source={PIN_IMAGES[image]} style={{ width: label ? 64 : 32, height: 32 }}>
                    <Text style={styles.label}>{label}</Text>
                </ImageBackground>
            </Pressable>
        )
    }

    return (
        <View style={styles.map}>
            <Pressable testID="map-background" style={StyleSheet.absoluteFill} onPress={handlers.onBackgroundPress} onLongPress={moveEast}>
                <Svg width="100%" height="100%" viewBox="0 0 400 800" preserveAspectRatio="xMidYMid slice">
                    <Path d="M-20 560 C100 480 200 620 420 530" fill="none" stroke="#15304b" strokeWidth={44} />
                    <Path d="M0 330 L400 260 M60 0 L130 800 M340 0 L300 800" fill="none" stroke="#353945" strokeWidth={9} />
                    <Path d="M0 180 L400 130 M0 450 L400 390 M205 0 L225 510 M0 690 L400 660" fill="none" stroke="#353945" strokeWidth={4} />
                </Svg>
            </Pressable>
            {stations.map(renderStation)}
            {userPosition && <View testID="user-pin" style={[styles.user, getMarkerStyle(userPosition)]} />}
            <Pressable role="button" aria-label="Car menu" style={getMarkerStyle(carPosition)} onPress={handlers.onCarPress}>
                <ImageBackground source={PIN_IMAGES.carPin} style={styles.car} />
            </Pressable>
        </View>
    )
}

export default PreviewMap
