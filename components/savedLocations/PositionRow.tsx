import { faLocationDot } from "@fortawesome/free-solid-svg-icons/faLocationDot"
import Notice from "components/Notice"
import RowContent from "components/RowContent"
import { useSelectedCar, useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { calculateDistanceM, Position } from "models/position"
import { LOCATION_RADIUS_M } from "models/savedLocation"
import { ReactElement } from "react"
import { formatShortDistance } from "utils/formatMeasurement"
import { formatTime } from "utils/formatTime"
import { translate } from "utils/i18n"

export interface PositionRowProps {
    position: Position
    source: "car" | "charge" | "saved"
}

/** Describes `position` in relation to the selected car, since Ursa looks up no addresses. */
const PositionRow = ({ position, source }: PositionRowProps): ReactElement => {
    const { clockStore, settingsStore } = useStore()
    const { freshnessStore, presenceStore, profile, stateStore } = useSelectedCar()
    const { units } = settingsStore
    const { reportedAt, status } = freshnessStore.getFreshness("location")
    const mayHaveMoved = presenceStore.positionStatus !== "confirmed" || status === "failed"
    const textValues = { carName: profile.nickname, radius: formatShortDistance(LOCATION_RADIUS_M, units) }

    const getHint = (): string => {
        if (source === "charge") {
            return translate("Place_NearCharge", textValues)
        }

        if (stateStore.position === null || reportedAt === null) {
            return translate("Place_NearSaved", textValues)
        }

        const distanceM = calculateDistanceM(position, stateStore.position)

        if (distanceM > LOCATION_RADIUS_M) {
            return translate("Place_AwayFromCar", { ...textValues, distance: formatShortDistance(distanceM, units) })
        }

        return status === "current" && !mayHaveMoved
            ? translate("Place_NearCar", textValues)
            : translate("Place_NearReport", { ...textValues, time: formatTime(reportedAt, clockStore.now, units) })
    }

    return (
        <>
            <RowContent icon={faLocationDot} title={translate("Place_Position")} hint={getHint()} />
            {source === "car" && mayHaveMoved && <Notice text={translate("Place_OldPosition", textValues)} />}
        </>
    )
}

export default observer(PositionRow)
