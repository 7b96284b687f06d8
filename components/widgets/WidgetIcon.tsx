import type { IconDefinition } from "@fortawesome/fontawesome-common-types"
import { ReactElement } from "react"
import { SvgWidget } from "react-native-android-widget"
import { colors } from "utils/theme"

/** Font Awesome paths extend beyond their nominal size, but fit a square of this size around their centre. */
const VIEW_BOX_SIZE = 640

interface WidgetIconProps {
    icon: IconDefinition
    size: number
}

const WidgetIcon = ({ icon, size }: WidgetIconProps): ReactElement => {
    const [width, height, , , pathData] = icon.icon
    const viewBox = [(width - VIEW_BOX_SIZE) / 2, (height - VIEW_BOX_SIZE) / 2, VIEW_BOX_SIZE, VIEW_BOX_SIZE].join(" ")
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}"><path fill="${colors.textOnPrimary}" d="${pathData}"/></svg>`

    return <SvgWidget svg={svg} style={{ width: size, height: size }} />
}

export default WidgetIcon
