import { useNativeViews } from "hooks/useNativeViews"
import { memo, ReactElement } from "react"
import { colors } from "utils/theme"

/** Fills its parent with Ursa's gradient. */
const BrandGradient = (): ReactElement => {
    const { GradientView } = useNativeViews()

    return <GradientView colors={[colors.gradientStart, colors.gradientEnd]} direction="diagonal" />
}

export default memo(BrandGradient)
