import { Code, ConnectError, ConnectRouter, HandlerContext } from "@connectrpc/connect"
import { CarReport } from "dev/car/SimulatedCar"
import { authorizeCar } from "dev/simulator/grpc/authorization"
import { encodeHealth } from "dev/simulator/grpc/encodeHealth"
import * as encoders from "dev/simulator/grpc/encoders"
import * as settingEncoders from "dev/simulator/grpc/settingEncoders"
import { SimulatorControl } from "dev/simulator/SimulatorControl"
import { StateGroup } from "models/carState"
import { Readable } from "node:stream"
import { AmpLimitService } from "server/polestar/generated/amp_limit_pb"
import { AvailabilityService } from "server/polestar/generated/availability_pb"
import { BatteryService } from "server/polestar/generated/battery_pb"
import { GlobalChargeTimerService } from "server/polestar/generated/charge_timer_pb"
import { ParkingClimatizationService } from "server/polestar/generated/climate_pb"
import { ParkingClimateTimerService } from "server/polestar/generated/climate_timer_pb"
import { ExteriorService } from "server/polestar/generated/exterior_pb"
import { HealthService } from "server/polestar/generated/health_pb"
import { DtlInternetService } from "server/polestar/generated/location_pb"
import { OdometerService } from "server/polestar/generated/odometer_pb"
import { OtaDiscoveryService } from "server/polestar/generated/software_pb"
import { TargetSocService } from "server/polestar/generated/target_soc_pb"

interface GroupHandlers<Response> {
    readReport(request: { vin?: string }, context: HandlerContext): Response
    /** Sends the current state, then each new report, and never ends. */
    streamReports(request: { vin?: string }, context: HandlerContext): AsyncGenerator<Response>
}

type ResponseEncoder<Response> = (report: CarReport | undefined, vin: string) => Response

const wrapInEnvelope =
    <Payload>(encodePayload: (report: CarReport) => Payload): ResponseEncoder<{ vin: string; payload?: Payload }> =>
    (report, vin) => ({ vin, payload: report && encodePayload(report) })

interface GroupContext {
    control: SimulatorControl
    group: StateGroup
}

const createHandlers = <Response>({ control, group }: GroupContext, encodeResponse: ResponseEncoder<Response>): GroupHandlers<Response> => ({
    readReport: ({ vin }, context) => {
        const car = authorizeCar(control, vin, context)

        return encodeResponse(car.getReport(group), car.definition.vin)
    },
    async *streamReports({ vin }, context) {
        const car = authorizeCar(control, vin, context)

        if (!car.supportsGroup(group)) {
            throw new ConnectError("Functionality not supported", Code.Unimplemented)
        }

        // `events.on` would reserve 32 kB for each stream, and the cluster benchmark opens 12,000.
        const responses = new Readable({ objectMode: true, read: () => undefined, signal: context.signal })
        const pushReport = (): boolean => responses.push(encodeResponse(car.getReport(group), car.definition.vin))
        const unsubscribe = car.subscribe((reportedGroup) => reportedGroup === group && pushReport())

        responses.on("close", unsubscribe)
        pushReport()

        yield* responses
    }
})

/** Adds the maker's methods for each group. `router.service` claims every method of a service, so one that also has a setter uses `router.rpc`. */
const ROUTES_BY_GROUP: Record<StateGroup, (router: ConnectRouter, groupContext: GroupContext) => void> = {
    battery: (router, groupContext) => {
        const { readReport, streamReports } = createHandlers(groupContext, wrapInEnvelope(encoders.encodeBattery))

        router.service(BatteryService, { getLatestBattery: readReport, getBattery: streamReports })
    },
    chargeLimit: (router, groupContext) => {
        const { streamReports } = createHandlers(groupContext, settingEncoders.encodeChargeLimit)

        router.rpc(TargetSocService.method.getTargetSoc, ({ request }, context) => streamReports({ vin: request?.vin }, context))
    },
    chargeSchedule: (router, groupContext) => {
        const { streamReports } = createHandlers(groupContext, settingEncoders.encodeChargeSchedule)

        router.rpc(GlobalChargeTimerService.method.getGlobalChargeTimerStream, ({ request }, context) =>
            streamReports({ vin: request?.vin }, context)
        )
    },
    currentLimit: (router, groupContext) => {
        const { streamReports } = createHandlers(groupContext, settingEncoders.encodeCurrentLimit)

        router.rpc(AmpLimitService.method.getAmpLimit, ({ request }, context) => streamReports({ vin: request?.vin }, context))
    },
    climateTimers: (router, groupContext) => {
        const { streamReports } = createHandlers(groupContext, settingEncoders.encodeClimateTimers)

        router.rpc(ParkingClimateTimerService.method.getTimers, ({ request }, context) => streamReports({ vin: request?.vin }, context))
    },
    software: (router, groupContext) => {
        const { streamReports } = createHandlers(groupContext, settingEncoders.encodeSoftware)

        router.service(OtaDiscoveryService, { getSoftwareInfo: streamReports })
    },
    exterior: (router, groupContext) => {
        const { readReport, streamReports } = createHandlers(groupContext, wrapInEnvelope(encoders.encodeExterior))

        router.service(ExteriorService, { getLatestExterior: readReport, getExterior: streamReports })
    },
    climate: (router, groupContext) => {
        const { readReport, streamReports } = createHandlers(groupContext, wrapInEnvelope(encoders.encodeClimate))

        router.service(ParkingClimatizationService, { getLatestParkingClimatization: readReport, getParkingClimatization: streamReports })
    },
    health: (router, groupContext) => {
        const { streamReports } = createHandlers(groupContext, wrapInEnvelope(encodeHealth))

        router.service(HealthService, { getHealth: streamReports })
    },
    odometer: (router, groupContext) => {
        const { streamReports } = createHandlers(groupContext, wrapInEnvelope(encoders.encodeOdometer))

        router.service(OdometerService, { getOdometer: streamReports })
    },
    availability: (router, groupContext) => {
        const { readReport, streamReports } = createHandlers(groupContext, wrapInEnvelope(encoders.encodeAvailability))

        router.service(AvailabilityService, { getLatestAvailability: readReport, getAvailability: streamReports })
    },
    location: (router, groupContext) => {
        const { readReport, streamReports } = createHandlers(groupContext, (report) => ({ position: report && encoders.encodePosition(report) }))

        router.service(DtlInternetService, {
            getLastKnownLocation: readReport,
            streamLastKnownLocations: streamReports,
            getLastParkedLocation: ({ vin }, context) => {
                const { parkedPosition } = authorizeCar(groupContext.control, vin, context).definition

                return { position: parkedPosition && encoders.encodePosition({ readings: parkedPosition, reportedAt: parkedPosition.reportedAt }) }
            }
        })
    }
}

export const addStateService = (router: ConnectRouter, control: SimulatorControl, group: StateGroup): void =>
    ROUTES_BY_GROUP[group](router, { control, group })
