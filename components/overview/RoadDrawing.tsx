import MovingDashes from "components/overview/MovingDashes"
import { ReactElement } from "react"
import { Path } from "react-native-svg"
import { colors } from "utils/theme"

/** The road's edge, its markings and two streaks of air, in the coordinates of `CarScene`. */
const RoadDrawing = (): ReactElement => (
    <>
        <Path d="M0 96 H390" stroke={colors.surfaceRaised} strokeWidth={1.5} />
        <MovingDashes d="M390 10 H0" stroke={colors.primary} strokeWidth={1.5} dashLength={90} gapLength={260} periodMs={1100} />
        <MovingDashes d="M390 30 H0" stroke={colors.primary} strokeWidth={1.5} dashLength={50} gapLength={210} periodMs={700} />
        <MovingDashes d="M390 148 H0" stroke={colors.carBody} strokeWidth={4} dashLength={54} gapLength={40} periodMs={420} />
    </>
)

export default RoadDrawing
