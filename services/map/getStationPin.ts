import { getDisplayedPowerKw, isRapidStation, MeasuredStation } from "models/station"
import { PinImageName } from "services/map/pinImages"
import { roundPowerKw } from "utils/formatMeasurement"
import { translate } from "utils/i18n"

interface StationPin {
    image: PinImageName
    label: string
}

const getPinLabel = (station: MeasuredStation): string => {
    const powerKw = getDisplayedPowerKw(station)

    if (powerKw !== null) {
        return String(roundPowerKw(powerKw))
    }

    return isRapidStation(station) ? translate("Station_PinDc") : ""
}

export const getStationPin = (station: MeasuredStation): StationPin => {
    const label = getPinLabel(station)

    if (station.isBeyondRange) {
        return { label, image: label ? "beyondRange" : "beyondRangeRound" }
    }

    if (isRapidStation(station)) {
        return { label, image: "rapid" }
    }

    return { label, image: label ? "standard" : "standardRound" }
}
