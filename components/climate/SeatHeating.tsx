import SeatTile from "components/climate/SeatTile"
import Footnote from "components/Footnote"
import SwitchRow from "components/SwitchRow"
import TileGrid from "components/TileGrid"
import { useSelectedCar } from "hooks/useStore"
import { observer } from "mobx-react"
import { canHeatSeat, SEATS } from "models/climate"
import { ReactElement } from "react"
import { translate } from "utils/i18n"

/** The seats that the car can heat, arranged as in the car, and its steering wheel. */
const SeatHeating = (): ReactElement => {
    const { climateStore, profile } = useSelectedCar()
    const seats = SEATS.filter((seat) => canHeatSeat(seat, profile.capabilities))
    const wheel = climateStore.steeringWheelControl
    const controls = [wheel, ...seats.map((seat) => climateStore.getSeatControl(seat))]
    const notes = [
        controls.some(({ value, status }) => value && status === "saved") && translate("Climate_SeatsSaved"),
        seats.length > 0 && seats.length < SEATS.length && translate("Climate_OtherSeatsUnsupported")
    ].filter(Boolean)

    return (
        <>
            {seats.length > 0 && (
                <TileGrid>
                    {seats.map((seat) => (
                        <SeatTile key={seat} seat={seat} />
                    ))}
                </TileGrid>
            )}
            {profile.capabilities.canHeatSteeringWheel !== false && (
                <SwitchRow
                    title={translate("Climate_SteeringWheel")}
                    hint={wheel.value || wheel.status !== "saved" ? translate(`ControlStatus_${wheel.status}`) : undefined}
                    isOn={wheel.value}
                    onChange={(isOn) => climateStore.setSteeringWheelHeated(isOn)}
                />
            )}
            {notes.length > 0 && <Footnote text={notes.join(" ")} />}
        </>
    )
}

export default observer(SeatHeating)
