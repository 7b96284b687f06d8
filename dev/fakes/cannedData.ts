import { CAR_A_DEFINITION, CAR_B_DEFINITION, TWO_CAR_ACCOUNT } from "dev/car/fixtures"
import { createCarListEntry } from "dev/fakes/createCarListEntry"
import { Credentials } from "models/auth"
import { CarReadings } from "models/carState"
import { ChargingStation, StationList } from "models/station"

export { NORMAL_TYRES } from "dev/car/fixtures"

export const FAKE_CREDENTIALS: Credentials = { email: TWO_CAR_ACCOUNT.email, password: TWO_CAR_ACCOUNT.password }

export const CAR_A = createCarListEntry(CAR_A_DEFINITION)
export const CAR_B = createCarListEntry(CAR_B_DEFINITION)
export const CAR_A_READINGS: CarReadings = CAR_A_DEFINITION.readings

export const UNDESCRIBED_STATION: ChargingStation = {
    id: "node/2",
    name: null,
    lat: 51.4437,
    lon: -2.5879,
    distanceM: 1200,
    maxPowerKw: null,
    connectors: [],
    operator: null,
    fee: null,
    openingHours: null,
    access: null
}

/** Near car A. */
export const STATION_LIST: StationList = {
    attribution: "© OpenStreetMap contributors",
    stations: [
        {
            id: "node/1",
            name: "Harbour Car Park",
            lat: 51.4572,
            lon: -2.5879,
            distanceM: 300,
            maxPowerKw: 50,
            connectors: [
                { type: "ccs2", count: 2, maxPowerKw: 50 },
                { type: "type2", count: 4, maxPowerKw: 22 }
            ],
            operator: "Voltway",
            fee: "paid",
            openingHours: "24/7",
            access: "customers"
        },
        UNDESCRIBED_STATION
    ]
}
