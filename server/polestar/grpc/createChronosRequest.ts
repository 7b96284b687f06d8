import { MessageInitShape } from "@bufbuild/protobuf"
import { DailyTime, splitDailyTime } from "models/dailyTime"
import { randomUUID } from "node:crypto"
import { ChronosRequestSchema, TimeOfDaySchema } from "server/polestar/generated/chronos_pb"

/** The envelope of the settings calls. Only a write of a time needs the phone's offset: the maker does not convert the times that it returns. */
export const createChronosRequest = (vin: string, id: string = randomUUID(), offsetMinutes = 0): MessageInitShape<typeof ChronosRequestSchema> => ({
    id,
    vin,
    source: "RCS",
    timeZone: { offsetMinutes }
})

export const createTimeOfDay = (time: DailyTime, offsetMinutes: number): MessageInitShape<typeof TimeOfDaySchema> => ({
    ...splitDailyTime(time),
    timeZone: { offsetMinutes }
})
