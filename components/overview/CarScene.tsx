import CarImage from "components/overview/CarImage"
import ChargerDrawing from "components/overview/ChargerDrawing"
import RoadDrawing from "components/overview/RoadDrawing"
import { useNativeViews } from "hooks/useNativeViews"
import { useSelectedCar } from "hooks/useStore"
import { observer } from "mobx-react"
import { isPluggedIn } from "models/carStatus"
import { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import Svg, { Path } from "react-native-svg"
import { translate } from "utils/i18n"
import { colors, spacing } from "utils/theme"

const STAGE_WIDTH = 390
const STAGE_HEIGHT = 160
const LAYER_PROPS = { width: "100%", height: "100%", viewBox: `0 0 ${STAGE_WIDTH} ${STAGE_HEIGHT}`, style: StyleSheet.absoluteFill }
const PARKING_BAY_PATH = "M52 96 L10 150 H380 L338 96"
const SKY_COLOR_BY_MOTION = { charging: colors.skyCharging, parked: colors.skyParked, driving: colors.skyDriving }
/** Evenly spaced stops that fade the outer sixth of each side, so that the scene has no edge in a window wider than itself. */
const EDGE_FADE_COLORS = [colors.background, ...Array<string>(5).fill(`${colors.background}00`), colors.background]

const styles = StyleSheet.create({
    scene: { flexGrow: 1, justifyContent: "center", marginHorizontal: -spacing.lg },
    // A percentage margin is relative to the width, as the stage is: this puts the horizon at the stage's y = 96.
    sky: { position: "absolute", top: 0, right: 0, bottom: "50%", left: 0, marginBottom: "-4.1%" },
    ground: { position: "absolute", top: "50%", right: 0, bottom: 0, left: 0 },
    stage: { width: "100%", aspectRatio: STAGE_WIDTH / STAGE_HEIGHT },
    // Taller than the stage, because the maker's images have transparent margins above and below the car.
    car: { position: "absolute", top: "-12%", left: "9%", width: "82%", height: "120%" },
    carAtCharger: { left: "12%" }
})

interface CarSceneProps {
    /** Controls that float over the scene. */
    children?: ReactNode
}

const CarScene = ({ children }: CarSceneProps): ReactElement => {
    const { GradientView } = useNativeViews()
    const { freshnessStore, profile, stateStore } = useSelectedCar()
    const state = stateStore.stateView
    const motion = freshnessStore.currentMotion
    const isAtCharger = motion !== "driving" && state !== null && isPluggedIn(state)

    return (
        <View style={styles.scene}>
            <View style={styles.ground}>
                <GradientView colors={[colors.sceneGround, colors.background]} direction="vertical" />
            </View>
            <View style={styles.sky}>
                <GradientView colors={[colors.background, SKY_COLOR_BY_MOTION[motion]]} direction="vertical" />
            </View>
            {motion === "driving" && (
                <Svg {...LAYER_PROPS}>
                    <RoadDrawing />
                </Svg>
            )}
            <GradientView colors={EDGE_FADE_COLORS} direction="horizontal" />
            <View accessible role="img" aria-label={translate(`Scene_${motion}`)} style={styles.stage}>
                {motion === "parked" && (
                    <Svg {...LAYER_PROPS}>
                        <Path d={PARKING_BAY_PATH} fill="none" stroke={colors.textSecondary} strokeWidth={3} strokeLinejoin="round" />
                    </Svg>
                )}
                <CarImage imageUrl={profile.imageUrl} style={[styles.car, isAtCharger && styles.carAtCharger]} />
                {isAtCharger && (
                    <Svg {...LAYER_PROPS}>
                        <ChargerDrawing isCharging={motion === "charging"} />
                    </Svg>
                )}
            </View>
            {children}
        </View>
    )
}

export default observer(CarScene)
