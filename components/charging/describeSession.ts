import { ChargeSession, getFirstSample, getLastSample } from "models/chargeSession"
import { formatPercent } from "utils/formatMeasurement"
import { translate } from "utils/i18n"

export const getAddedPct = (session: ChargeSession): number => Math.max(0, getLastSample(session).batteryPct - getFirstSample(session).batteryPct)

export const describeLevels = (session: ChargeSession): string =>
    session.samples.length === 1
        ? translate("History_SingleLevel", { level: formatPercent(getFirstSample(session).batteryPct) })
        : translate("History_Levels", {
              from: formatPercent(getFirstSample(session).batteryPct),
              to: formatPercent(getLastSample(session).batteryPct)
          })

/** Says which end of the session the app missed, or returns `null` when it saw both. */
export const describeMissedEnds = ({ isStartMissed, isEndMissed }: ChargeSession): string | null => {
    if (isStartMissed) {
        return translate(isEndMissed ? "History_BothMissed" : "History_StartMissed")
    }

    return isEndMissed ? translate("History_EndMissed") : null
}
