import { useNativeViews } from "hooks/useNativeViews"
import { memo, ReactElement } from "react"
import { GradientName, gradients } from "utils/theme"

interface BrandGradientProps {
    gradient?: GradientName
}

/** Fills its parent with Ursa's gradient. */
const BrandGradient = ({ gradient = "brand" }: BrandGradientProps): ReactElement => {
    const { GradientView } = useNativeViews()

    return <GradientView colors={[...gradients[gradient]]} direction="diagonal" />
}

export default memo(BrandGradient)
