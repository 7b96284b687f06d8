import { ReactElement } from "react"
import { StyleSheet } from "react-native"
import LinearGradient from "react-native-linear-gradient"
import { GradientViewProps } from "services/gradient/GradientViewProps"

const ENDPOINTS_BY_DIRECTION = {
    diagonal: { start: { x: 0, y: 1 }, end: { x: 1, y: 0 } },
    horizontal: { start: { x: 0, y: 0 }, end: { x: 1, y: 0 } },
    vertical: { start: { x: 0.5, y: 0 }, end: { x: 0.5, y: 1 } }
}

const LinearGradientView = ({ colors, direction }: GradientViewProps): ReactElement => (
    <LinearGradient colors={colors} {...ENDPOINTS_BY_DIRECTION[direction]} pointerEvents="none" style={StyleSheet.absoluteFill} />
)

export default LinearGradientView
