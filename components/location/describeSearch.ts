import { MAX_STATION_COUNT } from "models/station"
import { StationStore } from "stores/car/StationStore"
import { translate } from "utils/i18n"

export const getListTitle = ({ hasArea }: StationStore): string => translate(hasArea ? "Station_AreaListTitle" : "Station_ListTitle")

/** Gives a count only once the server has answered. */
export const describeSearch = (stationStore: StationStore): string => {
    const { filter, hasArea, isLoading, list, stations } = stationStore

    if (list === null) {
        return isLoading ? translate("Station_Loading") : getListTitle(stationStore)
    }

    return translate(`Station_Count_${filter}`, {
        count: stations.length,
        amount: stations.length >= MAX_STATION_COUNT ? `${MAX_STATION_COUNT}+` : stations.length,
        area: translate(hasArea ? "Station_InArea" : "Station_Nearby")
    })
}
