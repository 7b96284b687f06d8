import { ChargingStation, Connector, getDisplayedPowerKw, isRapidStation, MeasuredStation } from "models/station"
import { Units } from "models/units"
import { Destination } from "services/map/MapsApp"
import { formatPower, formatShortDistance } from "utils/formatMeasurement"
import { translate } from "utils/i18n"
import { joinDetails } from "utils/joinDetails"

const OPENING_HOURS_TERMS = ["Mo", "Tu", "We", "Th", "Fr", "Sa", "Su", "PH", "SH", "off"] as const

export const getStationName = ({ name }: ChargingStation): string => name ?? translate("Station_Unnamed")

const describeDistance = ({ distanceM }: MeasuredStation, units: Units): string =>
    translate("Station_Distance", { distance: formatShortDistance(distanceM, units) })

const describePower = (station: ChargingStation): string | null => {
    const powerKw = getDisplayedPowerKw(station)

    if (powerKw !== null) {
        return translate("Station_Power", { power: formatPower(powerKw) })
    }

    return isRapidStation(station) ? translate("Station_Rapid") : null
}

/** A list row's second line. */
export const describeStation = (station: MeasuredStation, units: Units): string =>
    joinDetails([describeDistance(station, units), describePower(station), station.isBeyondRange && translate("Station_BeyondRange")])

export const describeNearestRapid = (station: MeasuredStation, units: Units): string => {
    const powerKw = getDisplayedPowerKw(station)
    const summary = joinDetails([
        formatShortDistance(station.distanceM, units),
        powerKw !== null && formatPower(powerKw),
        station.isBeyondRange && translate("Station_BeyondRange")
    ])

    return translate("Station_NearestRapid", { summary })
}

/** Leaves out what the panel's title and connector tiles already say. */
export const getStationSubtitle = (station: MeasuredStation, units: Units): string => {
    const isPowerOnTile = station.connectors.some(({ maxPowerKw }) => maxPowerKw === getDisplayedPowerKw(station))

    return joinDetails([
        describeDistance(station, units),
        !isPowerOnTile && describePower(station),
        station.operator?.toLowerCase() !== station.name?.toLowerCase() && station.operator
    ])
}

export const getConnectorTitle = ({ type, count }: Connector): string =>
    count === null ? translate(`Connector_${type}`) : translate("Connector_Count", { type: translate(`Connector_${type}`), count })

const translateOpeningHoursTerm = (word: string): string => {
    const term = OPENING_HOURS_TERMS.find((candidate) => candidate === word)

    return term ? translate(`OpeningHours_${term}`) : word
}

const formatOpeningRule = (rule: string): string =>
    rule === "24/7" ? translate("Station_AlwaysOpen") : rule.replace(/[a-z]+/gi, translateOpeningHoursTerm).replace(/-/g, "–")

/** The known opening hours, fee and access. */
export const listStationTerms = ({ openingHours, fee, access }: ChargingStation): string[] => {
    const openingRules = (openingHours ?? "").split(";").map((rule) => formatOpeningRule(rule.trim()))

    return [...new Set(openingRules), fee ? translate(`Station_Fee_${fee}`) : "", access ? translate(`Station_Access_${access}`) : ""].filter(Boolean)
}

export const getStationDestination = (station: ChargingStation): Destination => ({
    lat: station.lat,
    lon: station.lon,
    name: getStationName(station),
    travelMode: "driving"
})
