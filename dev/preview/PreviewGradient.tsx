import { createElement, ReactElement } from "react"
import { GradientViewProps } from "services/gradient/GradientViewProps"

const PreviewGradient = ({ colors, direction }: GradientViewProps): ReactElement =>
    createElement("div", {
        style: { position: "absolute", inset: 0, background: `linear-gradient(${direction === "diagonal" ? "45deg" : "180deg"}, ${colors.join()})` }
    })

export default PreviewGradient
