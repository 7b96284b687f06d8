import { faLocationDot } from "@fortawesome/free-solid-svg-icons/faLocationDot"
import LinkRow from "components/LinkRow"
import { ReactElement } from "react"
import { translate } from "utils/i18n"

interface SavedLocationsRowProps {
    onPress: () => void
}

const SavedLocationsRow = ({ onPress }: SavedLocationsRowProps): ReactElement => (
    <LinkRow icon={faLocationDot} title={translate("Places_Title")} hint={translate("Places_Hint")} onPress={onPress} />
)

export default SavedLocationsRow
