import { DescExtension, DescMessage, MessageShape } from "@bufbuild/protobuf"
import { BinaryReader, WireType } from "@bufbuild/protobuf/wire"
import { CarDetails } from "server/polestar/generated/car_information_pb"
import { decodeMessage } from "server/polestar/grpc/decodeMessage"

/** Returns undefined when the message is absent or its layout differs from `schema`, so that one capability cannot fail the car list. */
export const readFeatures = <Schema extends DescMessage>(
    details: CarDetails,
    extension: DescExtension,
    schema: Schema
): MessageShape<Schema> | undefined => {
    const field = details.$unknown?.findLast(({ no, wireType }) => no === extension.number && wireType === WireType.LengthDelimited)

    try {
        return field && decodeMessage(schema, new BinaryReader(field.data).bytes())
    } catch {
        return undefined
    }
}
