import WidgetCard from "components/widgets/WidgetCard"
import WidgetText from "components/widgets/WidgetText"
import { buildLinkUrl } from "models/appLink"
import { ReactElement } from "react"

interface MessageWidgetProps {
    message: string
}

const MessageWidget = ({ message }: MessageWidgetProps): ReactElement => (
    <WidgetCard accessibilityTexts={[message]} linkUrl={buildLinkUrl({ destination: "overview", carId: null })}>
        <WidgetText
            text={message}
            maxLines={4}
            style={{ width: "match_parent", height: "match_parent", fontSize: 15, fontWeight: "600", textAlign: "center" }}
        />
    </WidgetCard>
)

export default MessageWidget
