import { faPlus } from "@fortawesome/free-solid-svg-icons/faPlus"
import Footnote from "components/Footnote"
import LinkRow from "components/LinkRow"
import Notice from "components/Notice"
import { useDisplayedGroups } from "hooks/useDisplayedGroups"
import { useAccountStore, useSelectedCar, useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { Position } from "models/position"
import { MOVEMENT_GROUPS } from "models/refreshPlan"
import { ReactElement } from "react"
import { formatTime } from "utils/formatTime"
import { translate } from "utils/i18n"

interface AddLocationRowProps {
    onAdd: (position: Position) => void
}

/** Offers to save the selected car's position, or says why that is not possible. */
const AddLocationRow = ({ onAdd }: AddLocationRowProps): ReactElement => {
    const { clockStore, settingsStore } = useStore()
    const { freshnessStore, profile, refreshStore, stateStore } = useSelectedCar()
    const { position } = stateStore
    const { reportedAt } = freshnessStore.getFreshness("location")
    const location = useAccountStore().savedLocationStore.findLocationAt(position)
    const carName = profile.nickname

    useDisplayedGroups(MOVEMENT_GROUPS)

    if (position === null || reportedAt === null) {
        return (
            <Notice
                text={translate("Places_NoPosition", { carName })}
                action={{ title: translate("Button_Retry"), onPress: () => refreshStore.refreshNow() }}
            />
        )
    }

    if (location) {
        return <Footnote text={translate("Places_AlreadySaved", { carName, name: location.name })} />
    }

    return (
        <LinkRow
            icon={faPlus}
            title={translate("Places_Add")}
            hint={translate("Places_AddHint", { carName, time: formatTime(reportedAt, clockStore.now, settingsStore.units) })}
            onPress={() => onAdd(position)}
        />
    )
}

export default observer(AddLocationRow)
