import { DescExtension, DescMessage, Message, MessageShape } from "@bufbuild/protobuf"
import { BinaryReader, WireType } from "@bufbuild/protobuf/wire"
import { decodeMessage } from "server/polestar/grpc/decodeMessage"

export type EnumMapping<Value> = Partial<Record<number, Value>>

/** The value 0 means that the field is absent. A value outside `mapping` is unknown, never closed, locked or off. */
export const mapEnum = <Value>(value: number, mapping: EnumMapping<Value>): Value | null | undefined =>
    value === 0 ? undefined : (mapping[value] ?? null)

/** Rounds `value` to `fractionDigits`. Returns `null` when it is not a number from `min` to `max`. */
export const sanitizeNumber = (value: number | undefined, min: number, max: number, fractionDigits = 0): number | null | undefined => {
    if (value === undefined) {
        return undefined
    }

    return value >= min && value <= max ? Number(value.toFixed(fractionDigits)) : null
}

/** Decodes a number by the wire type that it arrives in, because no capture confirms the declared type of `extension`. */
export const readMeasurement = (message: Message, extension: Pick<DescExtension, "number">): number | undefined => {
    const field = message.$unknown?.findLast(({ no }) => no === extension.number)

    switch (field?.wireType) {
        case WireType.Varint:
            return Number(new BinaryReader(field.data).int64())
        case WireType.Bit32:
            return new BinaryReader(field.data).float()
        case WireType.Bit64:
            return new BinaryReader(field.data).double()
        default:
            return undefined
    }
}

/** Returns undefined when the nested message is absent or its layout differs from `schema`, so that it cannot fail the whole response. */
export const readNestedMessage = <Schema extends DescMessage>(
    message: Message,
    extension: DescExtension,
    schema: Schema
): MessageShape<Schema> | undefined => {
    const field = message.$unknown?.findLast(({ no, wireType }) => no === extension.number && wireType === WireType.LengthDelimited)

    try {
        return field && decodeMessage(schema, new BinaryReader(field.data).bytes())
    } catch {
        return undefined
    }
}
