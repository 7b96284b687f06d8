import { Availability, UnavailableReason, UsageMode } from "server/polestar/generated/availability_pb"
import { mapEnum } from "server/polestar/state/decoders/fields"
import { Readings } from "server/polestar/state/GroupReport"

const IS_DRIVING_BY_USAGE_MODE = {
    [UsageMode.ABANDONED]: false,
    [UsageMode.INACTIVE]: false,
    [UsageMode.CONVENIENCE]: false,
    [UsageMode.ACTIVE]: false,
    [UsageMode.DRIVING]: true,
    [UsageMode.ENGINE_ON]: true,
    [UsageMode.ENGINE_OFF]: false
}

export const decodeAvailability = ({ unavailableReason, usageMode }: Availability): Readings => ({
    isDriving: unavailableReason === UnavailableReason.CAR_IN_USE || mapEnum(usageMode, IS_DRIVING_BY_USAGE_MODE)
})
