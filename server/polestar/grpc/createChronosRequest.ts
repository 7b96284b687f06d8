import { MessageInitShape } from "@bufbuild/protobuf"
import { randomUUID } from "node:crypto"
import { ChronosRequestSchema } from "server/polestar/generated/target_soc_pb"

/** The envelope of the charging settings calls. The charge limit does not depend on the time zone. */
export const createChronosRequest = (vin: string, id: string = randomUUID()): MessageInitShape<typeof ChronosRequestSchema> => ({
    id,
    vin,
    source: "RCS",
    timeZone: { offsetMinutes: 0 }
})
