import { ChargingStation } from "models/station"
import { Units } from "models/units"
import { Destination } from "services/map/MapsApp"
import { formatPower, formatShortDistance } from "utils/formatMeasurement"
import { translate } from "utils/i18n"

export const getStationName = ({ name }: ChargingStation): string => name ?? translate("Station_Unnamed")

export const describeStation = ({ distanceM, maxPowerKw }: ChargingStation, units: Units): string =>
    translate(maxPowerKw === null ? "Station_Distance" : "Station_DistanceAndPower", {
        distance: formatShortDistance(distanceM, units),
        power: formatPower(maxPowerKw)
    })

export const getStationDestination = (station: ChargingStation): Destination => ({
    lat: station.lat,
    lon: station.lon,
    name: getStationName(station),
    travelMode: "driving"
})
