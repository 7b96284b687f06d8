import { buildLinkUrl } from "models/appLink"
import { OwnedCar } from "models/car"
import { getReportedAt } from "models/carStatus"
import { isCommandSupported } from "models/commandDefinitions"
import { DisplaySnapshot, SNAPSHOT_VERSION, SnapshotCar, SnapshotCommand, SnapshotEntry, WATCH_ACTION_TYPES } from "models/displaySnapshot"
import { CarKnowledge } from "models/freshness"
import { EpochMs } from "models/time"
import { translate } from "utils/i18n"

interface VisibleCar {
    car: OwnedCar
    knowledge: CarKnowledge | null
    timeline: SnapshotEntry[]
}

export interface SnapshotSelection {
    selectedCarId: string
    areWatchActionsAllowed: boolean
    watchCommand: SnapshotCommand | null
}

interface SnapshotSource extends SnapshotSelection {
    visibleCars: VisibleCar[]
    toDeviceTime(time: EpochMs): EpochMs
}

const buildSnapshotCar = ({ car, knowledge, timeline }: VisibleCar, source: SnapshotSource): SnapshotCar => {
    const { areWatchActionsAllowed, selectedCarId, toDeviceTime, watchCommand } = source
    const { capabilities, carId, nickname } = car
    const isSelected = carId === selectedCarId
    const reportedAt = knowledge && getReportedAt(knowledge.state, "battery")

    return {
        carId,
        nickname,
        targetPct: knowledge?.state.targetPct ?? null,
        locked: knowledge?.state.locked ?? null,
        reportedAt: reportedAt === null ? null : toDeviceTime(reportedAt),
        heatUrl: buildLinkUrl({ destination: "heat", carId }),
        lockUrl: buildLinkUrl({ destination: "lock", carId }),
        allowedActions: isSelected && areWatchActionsAllowed ? WATCH_ACTION_TYPES.filter((type) => isCommandSupported(type, capabilities)) : [],
        actionsHint: areWatchActionsAllowed ? null : translate("Watch_ActionsNotAllowed"),
        command: isSelected ? watchCommand : null,
        timeline
    }
}

export const buildMessageSnapshot = (message: string): DisplaySnapshot => ({
    version: SNAPSHOT_VERSION,
    cars: [],
    selectedCarId: null,
    missingCarMessage: message,
    noDataMessage: message
})

export const buildDisplaySnapshot = (source: SnapshotSource): DisplaySnapshot => ({
    version: SNAPSHOT_VERSION,
    cars: source.visibleCars.map((visibleCar) => buildSnapshotCar(visibleCar, source)),
    selectedCarId: source.selectedCarId,
    missingCarMessage: translate("Snapshot_MissingCar"),
    noDataMessage: translate("Snapshot_NoData")
})
