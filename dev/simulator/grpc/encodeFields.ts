import { DescExtension, Message, setExtension } from "@bufbuild/protobuf"
import { EnumMapping } from "server/polestar/state/decoders/fields"

/** Returns the first enum value that the adapter's `mapping` reads as `reading`. */
export const findEnumValue = <Reading>(mapping: EnumMapping<Reading>, reading: Reading | null | undefined): number | undefined =>
    Object.keys(mapping)
        .map(Number)
        .find((value) => mapping[value] === reading)

/** Leaves the field out when the car has no reading. */
export const setMeasurement = (message: Message, extension: DescExtension, reading: number | null | undefined): void => {
    if (reading != null) {
        setExtension(message, extension, reading)
    }
}
