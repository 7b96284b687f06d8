import { DescMessage, Message, MessageInitShape, MessageShape } from "@bufbuild/protobuf"
import { Timestamp } from "@bufbuild/protobuf/wkt"
import { StateGroup } from "models/carState"
import { randomUUID } from "node:crypto"
import { AmpLimitService } from "server/polestar/generated/amp_limit_pb"
import { AvailabilityService } from "server/polestar/generated/availability_pb"
import { BatteryService } from "server/polestar/generated/battery_pb"
import { GlobalChargeTimerService } from "server/polestar/generated/charge_timer_pb"
import { EnvelopeRequestSchema } from "server/polestar/generated/chronos_pb"
import { ParkingClimatizationService } from "server/polestar/generated/climate_pb"
import { ParkingClimateTimerService } from "server/polestar/generated/climate_timer_pb"
import { ExteriorService } from "server/polestar/generated/exterior_pb"
import { HealthService } from "server/polestar/generated/health_pb"
import { DtlInternetService } from "server/polestar/generated/location_pb"
import { OdometerService } from "server/polestar/generated/odometer_pb"
import { OtaDiscoveryService } from "server/polestar/generated/software_pb"
import { TargetSocService } from "server/polestar/generated/target_soc_pb"
import { createChronosRequest } from "server/polestar/grpc/createChronosRequest"
import { CallContext, GrpcClient, GrpcMethod } from "server/polestar/grpc/GrpcClient"
import { decodeAvailability } from "server/polestar/state/decoders/decodeAvailability"
import { decodeBattery } from "server/polestar/state/decoders/decodeBattery"
import { decodeClimate } from "server/polestar/state/decoders/decodeClimate"
import { decodeExterior } from "server/polestar/state/decoders/decodeExterior"
import { decodeHealth } from "server/polestar/state/decoders/decodeHealth"
import { decodeOdometer } from "server/polestar/state/decoders/decodeOdometer"
import { decodePosition, selectLastKnownPosition, selectParkedPosition } from "server/polestar/state/decoders/decodePosition"
import { decodeChargeLimit, decodeChargeSchedule, decodeClimateTimers, decodeCurrentLimit } from "server/polestar/state/decoders/decodeSettings"
import { decodeSoftware } from "server/polestar/state/decoders/decodeSoftware"
import { decodeCarTime, GroupReport, Readings } from "server/polestar/state/GroupReport"

export type ReportReader = (grpc: GrpcClient, context: Required<CallContext>) => Promise<GroupReport | undefined>

/** The maker's methods for one group. A report is undefined when its message carries no reading for the requested car. */
interface StateSource {
    readReport: ReportReader
    /** Resolves when the maker ends the stream. */
    streamReports(grpc: GrpcClient, context: Required<CallContext>, onMessage: (report: GroupReport | undefined) => void): Promise<void>
}

interface SourceDefinition<Input extends DescMessage, Output extends DescMessage> {
    /** Absent when the maker offers only the stream. */
    readMethod?: GrpcMethod<Input, Output>
    streamMethod: GrpcMethod<Input, Output>
    createRequest(vin: string): MessageInitShape<NoInfer<Input>>
    decodeResponse(response: MessageShape<Output>, vin: string): GroupReport | undefined
}

const createReport = <Payload extends Message & { timestamp?: Timestamp }>(
    group: StateGroup,
    decodePayload: (payload: Payload) => Readings,
    { vin, payload }: { vin?: string; payload?: Payload },
    expectedVin: string
): GroupReport | undefined => {
    if (payload === undefined || (vin && vin.toUpperCase() !== expectedVin)) {
        return undefined
    }

    return { group, carTime: decodeCarTime(payload.timestamp), readings: decodePayload(payload) }
}

const defineSource = <Input extends DescMessage, Output extends DescMessage>({
    streamMethod,
    readMethod = streamMethod,
    createRequest,
    decodeResponse
}: SourceDefinition<Input, Output>): StateSource => ({
    readReport: async (grpc, context) => decodeResponse(await grpc.readResponse(readMethod, createRequest(context.vin), context), context.vin),
    streamReports: async (grpc, context, onMessage) => {
        for await (const response of grpc.callMethod(streamMethod, createRequest(context.vin), context)) {
            onMessage(decodeResponse(response, context.vin))
        }
    }
})

const createVehicleRequest = (vin: string): { id: string; vin: string } => ({ id: randomUUID(), vin })
const createEnvelopeRequest = (vin: string): MessageInitShape<typeof EnvelopeRequestSchema> => ({ request: createChronosRequest(vin) })

export const STATE_SOURCES: Record<StateGroup, StateSource> = {
    battery: defineSource({
        readMethod: BatteryService.method.getLatestBattery,
        streamMethod: BatteryService.method.getBattery,
        createRequest: createVehicleRequest,
        decodeResponse: (response, vin) => createReport("battery", decodeBattery, response, vin)
    }),
    chargeLimit: defineSource({
        streamMethod: TargetSocService.method.getTargetSoc,
        createRequest: createEnvelopeRequest,
        decodeResponse: (response, vin) =>
            createReport("chargeLimit", decodeChargeLimit, { vin: response.vin, payload: response.targetSoc && response }, vin)
    }),
    exterior: defineSource({
        readMethod: ExteriorService.method.getLatestExterior,
        streamMethod: ExteriorService.method.getExterior,
        createRequest: createVehicleRequest,
        decodeResponse: (response, vin) => createReport("exterior", decodeExterior, response, vin)
    }),
    climate: defineSource({
        readMethod: ParkingClimatizationService.method.getLatestParkingClimatization,
        streamMethod: ParkingClimatizationService.method.getParkingClimatization,
        createRequest: createVehicleRequest,
        decodeResponse: (response, vin) => createReport("climate", decodeClimate, response, vin)
    }),
    health: defineSource({
        streamMethod: HealthService.method.getHealth,
        createRequest: createVehicleRequest,
        decodeResponse: (response, vin) => createReport("health", decodeHealth, response, vin)
    }),
    odometer: defineSource({
        streamMethod: OdometerService.method.getOdometer,
        createRequest: createVehicleRequest,
        decodeResponse: (response, vin) => createReport("odometer", decodeOdometer, response, vin)
    }),
    location: defineSource({
        readMethod: DtlInternetService.method.getLastKnownLocation,
        streamMethod: DtlInternetService.method.streamLastKnownLocations,
        createRequest: (vin) => ({ vin }),
        decodeResponse: (response, vin) => createReport("location", decodePosition, { payload: selectLastKnownPosition(response) }, vin)
    }),
    availability: defineSource({
        readMethod: AvailabilityService.method.getLatestAvailability,
        streamMethod: AvailabilityService.method.getAvailability,
        createRequest: createVehicleRequest,
        decodeResponse: (response, vin) => createReport("availability", decodeAvailability, response, vin)
    }),
    chargeSchedule: defineSource({
        streamMethod: GlobalChargeTimerService.method.getGlobalChargeTimerStream,
        createRequest: createEnvelopeRequest,
        decodeResponse: (payload, vin) => createReport("chargeSchedule", decodeChargeSchedule, { payload }, vin)
    }),
    currentLimit: defineSource({
        streamMethod: AmpLimitService.method.getAmpLimit,
        createRequest: createEnvelopeRequest,
        decodeResponse: (payload, vin) => createReport("currentLimit", decodeCurrentLimit, { vin: payload.vin, payload }, vin)
    }),
    climateTimers: defineSource({
        streamMethod: ParkingClimateTimerService.method.getTimers,
        createRequest: createEnvelopeRequest,
        decodeResponse: (payload, vin) => createReport("climateTimers", decodeClimateTimers, { vin: payload.vin, payload }, vin)
    }),
    software: defineSource({
        streamMethod: OtaDiscoveryService.method.getSoftwareInfo,
        createRequest: (vin) => ({ vin, locale: "en" }),
        decodeResponse: (payload, vin) => createReport("software", decodeSoftware, { payload }, vin)
    })
}

/** On some cars the last known position freezes while the parked position keeps updating. */
export const readParkedPosition: ReportReader = async (grpc, context) => {
    const response = await grpc.readResponse(DtlInternetService.method.getLastParkedLocation, { vin: context.vin }, context)

    return createReport("location", decodePosition, { payload: selectParkedPosition(response) }, context.vin)
}
