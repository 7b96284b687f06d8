import { TargetSoc } from "server/polestar/generated/target_soc_pb"
import { sanitizeNumber } from "server/polestar/state/decoders/fields"
import { Readings } from "server/polestar/state/GroupReport"

export const decodeChargeLimit = ({ level }: TargetSoc): Readings => ({ targetPct: sanitizeNumber(level || undefined, 1, 100) })
