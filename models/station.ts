import { positionSchema } from "models/position"
import { z } from "zod"

export const MAX_STATION_COUNT = 50
export const MAX_STATION_DISTANCE_KM = 50

export const STATION_FILTERS = ["all", "rapid", "ultraRapid"] as const
export type StationFilter = (typeof STATION_FILTERS)[number]
export const MIN_POWER_KW_BY_FILTER: Record<StationFilter, number> = { all: 0, rapid: 50, ultraRapid: 150 }

/** The connectors that a Polestar takes in some market. `nacs` may supply AC or DC. */
const connectorTypeSchema = z.enum(["ccs1", "ccs2", "gbtAc", "gbtDc", "nacs", "nacsDc", "type1", "type2", "type3"])
export type ConnectorType = z.infer<typeof connectorTypeSchema>
const DC_CONNECTOR_TYPES: ConnectorType[] = ["ccs1", "ccs2", "gbtDc", "nacsDc"]

const powerKwSchema = z.number().positive().nullable()

export const connectorSchema = z.object({ type: connectorTypeSchema, count: z.int().positive().nullable(), maxPowerKw: powerKwSchema })
export type Connector = z.infer<typeof connectorSchema>

/** `null` means that the data does not say. */
export const chargingStationSchema = positionSchema.extend({
    id: z.string(),
    name: z.string().nullable(),
    distanceM: z.number().nonnegative(),
    maxPowerKw: powerKwSchema,
    /** One entry per type and power, fastest first. */
    connectors: z.array(connectorSchema),
    operator: z.string().nullable(),
    fee: z.enum(["free", "paid"]).nullable(),
    /** In OpenStreetMap's `opening_hours` syntax. */
    openingHours: z.string().nullable(),
    access: z.enum(["public", "customers"]).nullable()
})
export type ChargingStation = z.infer<typeof chargingStationSchema>

export const stationListSchema = z.object({ stations: z.array(chargingStationSchema), attribution: z.string() })
export type StationList = z.infer<typeof stationListSchema>

export const stationSearchSchema = positionSchema.extend({ minPowerKw: z.number().nonnegative() })
export type StationSearch = z.infer<typeof stationSearchSchema>

type StationPower = Pick<ChargingStation, "connectors" | "maxPowerKw">

export const isDcConnector = ({ type }: Connector): boolean => DC_CONNECTOR_TYPES.includes(type)

/** For sorting and filtering, never for display: a DC connector that states no power ranks as rapid. */
export const getConnectorRankKw = (connector: Connector): number =>
    connector.maxPowerKw ?? (isDcConnector(connector) ? MIN_POWER_KW_BY_FILTER.rapid : 0)

export const getStationRankKw = ({ connectors, maxPowerKw }: StationPower): number => Math.max(maxPowerKw ?? 0, ...connectors.map(getConnectorRankKw))

export const isRapidStation = (station: StationPower): boolean => getStationRankKw(station) >= MIN_POWER_KW_BY_FILTER.rapid

/** Returns `null` when the fastest connector states no power, because a slower one's would understate the station. */
export const getDisplayedPowerKw = (station: StationPower): number | null =>
    station.maxPowerKw === getStationRankKw(station) ? station.maxPowerKw : null

/** A station whose `distanceM` is measured from the car, in a straight line. */
export interface MeasuredStation extends ChargingStation {
    isBeyondRange: boolean
}
