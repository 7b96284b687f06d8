import { timestampDate } from "@bufbuild/protobuf/wkt"
import { SoftwareUpdate } from "models/softwareUpdate"
import { isoTimeSchema } from "models/time"
import { SoftwareInfoResponse, SoftwareState } from "server/polestar/generated/software_pb"
import { EnumMapping } from "server/polestar/state/decoders/fields"
import { Readings } from "server/polestar/state/GroupReport"

export const UPDATE_STATUS_BY_STATE: EnumMapping<SoftwareUpdate["status"]> = {
    [SoftwareState.ANNOUNCED]: "announced",
    [SoftwareState.DOWNLOAD_READY]: "available",
    [SoftwareState.DOWNLOAD_STARTED]: "downloading",
    [SoftwareState.DOWNLOAD_COMPLETE]: "downloaded",
    [SoftwareState.DOWNLOAD_FAILED]: "failed",
    [SoftwareState.INSTALLATION_SCHEDULED]: "scheduled",
    [SoftwareState.INSTALLATION_DEFERRED]: "deferred",
    [SoftwareState.INSTALLATION_INITIATED]: "installing",
    [SoftwareState.INSTALLATION_TRIGGERED]: "installing",
    [SoftwareState.INSTALLATION_STARTED]: "installing",
    [SoftwareState.INSTALLATION_COMPLETE]: "installed",
    [SoftwareState.INSTALLATION_ABORTED]: "failed",
    [SoftwareState.INSTALLATION_FAILED]: "failed",
    [SoftwareState.INSTALLATION_FAILED_CRITICALLY]: "failed",
    [SoftwareState.UNKNOWN]: "unknown"
}

export const decodeSoftware = ({ software }: SoftwareInfoResponse): Readings => {
    if (!software?.state && !software?.newVersion) {
        return { softwareUpdate: null }
    }

    const scheduledAt = software.schedule?.scheduledAt

    return {
        softwareUpdate: {
            status: UPDATE_STATUS_BY_STATE[software.state] ?? "unknown",
            version: software.newVersion.trim() || null,
            scheduledAt: isoTimeSchema.safeParse(scheduledAt?.seconds && timestampDate(scheduledAt).toJSON()).data ?? null
        }
    }
}
