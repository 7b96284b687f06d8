import { DescField, DescMessage, fromBinary, MessageShape, ScalarType } from "@bufbuild/protobuf"
import { BinaryReader, WireType } from "@bufbuild/protobuf/wire"

/** The other scalars and the enums are varints. */
const WIRE_TYPE_BY_SCALAR: Partial<Record<ScalarType, WireType>> = {
    [ScalarType.DOUBLE]: WireType.Bit64,
    [ScalarType.FIXED64]: WireType.Bit64,
    [ScalarType.SFIXED64]: WireType.Bit64,
    [ScalarType.FLOAT]: WireType.Bit32,
    [ScalarType.FIXED32]: WireType.Bit32,
    [ScalarType.SFIXED32]: WireType.Bit32,
    [ScalarType.STRING]: WireType.LengthDelimited,
    [ScalarType.BYTES]: WireType.LengthDelimited
}

const getWireType = ({ message, scalar }: DescField): WireType =>
    message ? WireType.LengthDelimited : ((scalar && WIRE_TYPE_BY_SCALAR[scalar]) ?? WireType.Varint)

const assertWireTypes = (schema: DescMessage, bytes: Uint8Array): void => {
    const reader = new BinaryReader(bytes)

    while (reader.pos < reader.len) {
        const [fieldNumber, wireType] = reader.tag()
        const field = schema.fields.find(({ number }) => number === fieldNumber)
        const isPacked = field?.fieldKind === "list" && wireType === WireType.LengthDelimited

        if (field && !isPacked && wireType !== getWireType(field)) {
            throw new TypeError(`${schema.name}.${field.name} has wire type ${WireType[wireType]}, expected ${WireType[getWireType(field)]}`)
        }

        if (field?.message) {
            assertWireTypes(field.message, reader.bytes())
        } else {
            reader.skip(wireType, fieldNumber)
        }
    }
}

/**
 * Throws when a field's wire type differs from its declared type.
 * `fromBinary` alone ignores wire types: it would read a nested message of 2 bytes as the lock status 2, locked.
 */
export const decodeMessage = <Schema extends DescMessage>(schema: Schema, bytes: Uint8Array): MessageShape<Schema> => {
    assertWireTypes(schema, bytes)

    return fromBinary(schema, bytes)
}
