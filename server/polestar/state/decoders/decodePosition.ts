import { create, isFieldSet } from "@bufbuild/protobuf"
import { timestampFromMs } from "@bufbuild/protobuf/wkt"
import { getPosition } from "models/carStatus"
import { positionSchema } from "models/position"
import { LastKnownLocation, LastKnownLocationSchema, LastParkedLocation, Position, PositionSchema } from "server/polestar/generated/location_pb"
import { Readings } from "server/polestar/state/GroupReport"

export const decodePosition = ({ latitude, longitude }: Position): Readings =>
    positionSchema.safeParse(getPosition({ lat: latitude, lon: longitude })).data ?? { lat: null, lon: null }

/** The response holds the position twice, nested and flat; either can be missing. */
export const selectLastKnownPosition = (location: LastKnownLocation): Position | undefined => {
    const { position, latitude, longitude, timestampMs } = location

    if (!LastKnownLocationSchema.fields.some((field) => isFieldSet(location, field))) {
        return undefined
    }

    return create(PositionSchema, {
        latitude: position?.latitude ?? latitude,
        longitude: position?.longitude ?? longitude,
        timestamp: position?.timestamp ?? timestampFromMs(Number(timestampMs))
    })
}

/** The parked position replaces the last known one only when it is newer, so it needs coordinates and a timestamp of its own. */
export const selectParkedPosition = ({ position }: LastParkedLocation): Position | undefined =>
    position?.timestamp?.seconds && decodePosition(position).lat !== null ? position : undefined
