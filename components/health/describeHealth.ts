import { Fact } from "components/FactCard"
import { Light } from "models/carHealth"
import { CarReadings } from "models/carState"
import { SoftwareUpdate } from "models/softwareUpdate"
import { EpochMs } from "models/time"
import { Units } from "models/units"
import { formatConsumption, formatDistance } from "utils/formatMeasurement"
import { formatTime } from "utils/formatTime"
import { translate } from "utils/i18n"

const CHECKED_FIELDS = ["lowVoltageBatteryWarning", "brakeFluidWarning", "coolantWarning", "washerFluidWarning"] as const
/** An electric car has no engine oil, so that reading is shown only when it warns. */
const WARNING_FIELDS = [...CHECKED_FIELDS, "oilWarning"] as const

const describeFailedLight = ({ type, position }: Light): string => {
    const light = translate(`Light_${type}`)

    return position === null
        ? translate("Health_LightFailed", { light })
        : translate("Health_LightFailedAt", { light, position: translate(`LightPosition_${position}`) })
}

export const listHealthWarnings = (readings: CarReadings): string[] => [
    ...WARNING_FIELDS.flatMap((field) => {
        const warning = readings[field]

        return warning === null || warning === "none" ? [] : translate(`HealthWarning_${warning}`, { item: translate(`Health_${field}`) })
    }),
    ...(readings.failedLights ?? []).map(describeFailedLight)
]

/** Lists only what the car has reported as healthy. */
export const listPassedChecks = (readings: CarReadings): Fact[] =>
    [
        ...CHECKED_FIELDS.filter((field) => readings[field] === "none").map((field) => translate(`Health_${field}`)),
        ...(readings.failedLights?.length === 0 ? [translate("Health_Lights")] : [])
    ].map((label) => ({ label, value: translate("Health_Ok") }))

/** Each consumption follows its own trip meter. */
export const listDistanceFacts = (readings: CarReadings, units: Units): Fact[] => {
    const createFacts = (label: string, km: number | null, kwhPer100Km: number | null): Fact[] => [
        ...(km === null ? [] : [{ label, value: formatDistance(km, units) }]),
        ...(kwhPer100Km === null ? [] : [{ label: translate("Health_Consumption"), value: formatConsumption(kwhPer100Km, units) }])
    ]

    return [
        ...createFacts(translate("Health_Odometer"), readings.odometerKm, null),
        ...createFacts(translate("Health_ManualTrip"), readings.manualTripKm, readings.manualTripKwhPer100Km),
        ...createFacts(translate("Health_AutomaticTrip"), readings.automaticTripKm, readings.automaticTripKwhPer100Km)
    ]
}

export const describeSoftwareUpdate = (update: SoftwareUpdate | null, now: EpochMs, units: Units): string | null => {
    if (update === null || update.status === "unknown") {
        return null
    }

    const status =
        update.status === "scheduled" && update.scheduledAt !== null
            ? translate("Software_ScheduledAt", { time: formatTime(Date.parse(update.scheduledAt), now, units) })
            : translate(`Software_${update.status}`)

    return translate("Software_UpdateStatus", { version: update.version ?? translate("Software_UnknownVersion"), status })
}
