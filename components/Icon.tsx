import { IconDefinition } from "@fortawesome/fontawesome-svg-core"
import { FontAwesomeIcon } from "@fortawesome/react-native-fontawesome"
import { memo, ReactElement } from "react"
import { View } from "react-native"
import { ColorName, colors } from "utils/theme"

interface IconProps {
    icon: IconDefinition
    size?: number
    color?: ColorName
}

const Icon = ({ icon, size = 20, color = "text" }: IconProps): ReactElement => (
    <View aria-hidden>
        <FontAwesomeIcon icon={icon} size={size} color={colors[color]} />
    </View>
)

export default memo(Icon)
