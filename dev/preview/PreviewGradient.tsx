import { createElement, ReactElement } from "react"
import { GradientViewProps } from "services/gradient/GradientViewProps"

const ANGLE_BY_DIRECTION = { diagonal: "45deg", horizontal: "90deg", vertical: "180deg" }

const PreviewGradient = ({ colors, direction }: GradientViewProps): ReactElement =>
    createElement("div", {
        style: { position: "absolute", inset: 0, background: `linear-gradient(${ANGLE_BY_DIRECTION[direction]}, ${colors.join()})` }
    })

export default PreviewGradient
