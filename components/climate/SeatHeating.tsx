import AppText from "components/AppText"
import SeatToggle from "components/climate/SeatToggle"
import Footnote from "components/Footnote"
import TileGrid from "components/TileGrid"
import { Car } from "models/car"
import { canHeatSeat, SEATS } from "models/climate"
import { ReactElement } from "react"
import { translate } from "utils/i18n"

interface SeatHeatingProps {
    car: Car
    isClimateOn: boolean
}

/** The four seats, arranged as in the car. */
const SeatHeating = ({ car, isClimateOn }: SeatHeatingProps): ReactElement => {
    const canHeatAnySeat = SEATS.some((seat) => canHeatSeat(seat, car.capabilities))

    return (
        <>
            <AppText role="heading" variant="heading">
                {translate("Action_seatToggle")}
            </AppText>
            <TileGrid>
                {SEATS.map((seat) => (
                    <SeatToggle key={seat} car={car} seat={seat} isClimateOn={isClimateOn} />
                ))}
            </TileGrid>
            {!canHeatAnySeat && <Footnote text={translate("Climate_SeatsUnsupported")} />}
            {canHeatAnySeat && !isClimateOn && <Footnote text={translate("Climate_SeatsSaved")} />}
        </>
    )
}

export default SeatHeating
