import { faLock } from "@fortawesome/free-solid-svg-icons/faLock"
import { faLockOpen } from "@fortawesome/free-solid-svg-icons/faLockOpen"
import WidgetIcon from "components/widgets/WidgetIcon"
import WidgetText from "components/widgets/WidgetText"
import { ReactElement } from "react"
import { FlexWidget } from "react-native-android-widget"
import { spacing } from "utils/theme"

interface WidgetHeaderProps {
    title: string
    detail?: ReactElement
    locked: boolean | null
}

const WidgetHeader = ({ title, detail, locked }: WidgetHeaderProps): ReactElement => (
    <FlexWidget style={{ width: "match_parent", flexDirection: "row", alignItems: "center", flexGap: spacing.sm }}>
        <FlexWidget style={{ width: 0, flex: 1 }}>
            <WidgetText text={title} style={{ fontSize: 15, fontWeight: "600" }} />
        </FlexWidget>
        {detail}
        {locked !== null && <WidgetIcon icon={locked ? faLock : faLockOpen} size={20} />}
    </FlexWidget>
)

export default WidgetHeader
