import { faLocationDot } from "@fortawesome/free-solid-svg-icons/faLocationDot"
import LinkRow from "components/LinkRow"
import { useAccountStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { Charge } from "models/charges/charge"
import { Position } from "models/position"
import { ReactElement } from "react"
import { translate } from "utils/i18n"

interface ChargeLocationRowProps {
    charge: Charge
    onAdd: (position: Position) => void
    onEdit: (locationId: string) => void
}

/** Opens a charge's saved location, or offers to save its position. */
const ChargeLocationRow = ({ charge, onAdd, onEdit }: ChargeLocationRowProps): ReactElement | null => {
    const { savedLocationStore } = useAccountStore()
    const { locationId, position } = charge
    const location = savedLocationStore.findLocation(locationId)

    if (location) {
        return <LinkRow icon={faLocationDot} title={location.name} hint={translate("Place_EditHint")} onPress={() => onEdit(location.id)} />
    }

    // The owner can move a charge away from the saved location that contains its position.
    if (position === null || savedLocationStore.findLocationAt(position)) {
        return null
    }

    return <LinkRow icon={faLocationDot} title={translate("Place_Save")} hint={translate("Place_SaveHint")} onPress={() => onAdd(position)} />
}

export default observer(ChargeLocationRow)
