import { getReportedAt } from "models/carStatus"
import { EpochMs, SECOND_MS } from "models/time"
import PQueue from "p-queue"
import { Services } from "services/Services"
import { AuthStore } from "stores/AuthStore"
import { CarStore } from "stores/car/CarStore"
import { ClockStore } from "stores/ClockStore"
import { SettingsStore } from "stores/SettingsStore"
import { describeCarStatus } from "utils/describeCar"
import { formatPercent } from "utils/formatMeasurement"
import { formatTime } from "utils/formatTime"
import { translate } from "utils/i18n"
import { createErrorLogger } from "utils/logging"

const logError = createErrorLogger("runLeavingCarRefresh")

/** The intent waits 25 s for its reply, and can start a countdown only until then. */
const REFRESH_TIMEOUT_MS = 18 * SECOND_MS

interface LeavingCarRefreshDependencies {
    authStore: AuthStore
    clockStore: ClockStore
    services: Pick<Services, "network">
    settingsStore: SettingsStore
}

const describeResult = (car: CarStore, startedAt: EpochMs, { clockStore, settingsStore: { units } }: LeavingCarRefreshDependencies): string => {
    const { nickname } = car.profile
    const { knowledge } = car.freshnessStore
    const reportedAt = knowledge && getReportedAt(knowledge.state, "battery")
    const now = clockStore.getTime()

    if (knowledge === null || reportedAt === null || (car.syncStore.readAtByGroup.battery ?? 0) < startedAt) {
        return translate("RefreshIntent_Failed", { nickname })
    }

    return translate("RefreshIntent_Result", {
        nickname,
        level: formatPercent(knowledge.state.batteryPct),
        time: formatTime(reportedAt, now, units),
        status: describeCarStatus(knowledge, now, units)
    })
}

/** Refreshes every visible car with the background tokens, and resolves the reply of the "Refresh my car" intent. */
export const runLeavingCarRefresh = async (dependencies: LeavingCarRefreshDependencies): Promise<string> => {
    const { authStore, clockStore, services } = dependencies
    const { accountStore } = authStore
    const startedAt = clockStore.getTime()

    if (accountStore === null) {
        return translate("Snapshot_SignedOut")
    }

    services.network.refresh()
    accountStore.leavingCarStore.handleCarLeft()
    await new PQueue({ timeout: REFRESH_TIMEOUT_MS }).add(() => accountStore.refreshInBackground()).catch(logError)

    const { status } = accountStore.backgroundRefreshStore

    return status === "on"
        ? accountStore.carListStore.visibleCars.map((car) => describeResult(car, startedAt, dependencies)).join(" ")
        : translate(`RefreshIntent_${status}`)
}
