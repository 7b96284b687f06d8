import { ConnectRouter, HandlerContext } from "@connectrpc/connect"
import { authorizeCar } from "dev/simulator/grpc/authorization"
import * as encoders from "dev/simulator/grpc/encoders"
import { CarReport } from "dev/simulator/SimulatedCar"
import { SimulatorControl } from "dev/simulator/SimulatorControl"
import { StateGroup } from "models/carState"
import { on } from "node:events"
import { AvailabilityService } from "server/polestar/generated/availability_pb"
import { BatteryService } from "server/polestar/generated/battery_pb"
import { ParkingClimatizationService } from "server/polestar/generated/climate_pb"
import { ExteriorService } from "server/polestar/generated/exterior_pb"
import { HealthService } from "server/polestar/generated/health_pb"
import { DtlInternetService } from "server/polestar/generated/location_pb"
import { OdometerService } from "server/polestar/generated/odometer_pb"
import { TargetSocService } from "server/polestar/generated/target_soc_pb"

interface GroupHandlers<Response> {
    read(request: { vin?: string }, context: HandlerContext): Response
    /** Sends the current state, then each new report, and never ends. */
    stream(request: { vin?: string }, context: HandlerContext): AsyncGenerator<Response>
}

type ResponseEncoder<Response> = (report: CarReport | undefined, vin: string) => Response

const wrapInEnvelope =
    <Payload>(encodePayload: (report: CarReport) => Payload): ResponseEncoder<{ vin: string; payload?: Payload }> =>
    (report, vin) => ({ vin, payload: report && encodePayload(report) })

export const addStateServices = (router: ConnectRouter, control: SimulatorControl): void => {
    const createHandlers = <Response>(group: StateGroup, encodeResponse: ResponseEncoder<Response>): GroupHandlers<Response> => ({
        read: ({ vin }, context) => {
            const car = authorizeCar(control, vin, context)

            return encodeResponse(car.getReport(group), car.definition.vin)
        },
        async *stream({ vin }, context) {
            const car = authorizeCar(control, vin, context)
            const laterReports = on(car.reports, group, { signal: context.signal })

            yield encodeResponse(car.getReport(group), car.definition.vin)

            for await (const [report] of laterReports) {
                yield encodeResponse(report, car.definition.vin)
            }
        }
    })

    const battery = createHandlers("battery", wrapInEnvelope(encoders.encodeBattery))
    const chargeLimit = createHandlers("chargeLimit", wrapInEnvelope(encoders.encodeChargeLimit))
    const exterior = createHandlers("exterior", wrapInEnvelope(encoders.encodeExterior))
    const climate = createHandlers("climate", wrapInEnvelope(encoders.encodeClimate))
    const health = createHandlers("health", wrapInEnvelope(encoders.encodeHealth))
    const odometer = createHandlers("odometer", wrapInEnvelope(encoders.encodeOdometer))
    const availability = createHandlers("availability", wrapInEnvelope(encoders.encodeAvailability))
    const location = createHandlers("location", (report) => ({ position: report && encoders.encodePosition(report) }))

    router.service(BatteryService, { getLatestBattery: battery.read, getBattery: battery.stream })
    router.rpc(TargetSocService.method.getTargetSoc, ({ request }, context) => chargeLimit.stream({ vin: request?.vin }, context))
    router.service(ExteriorService, { getLatestExterior: exterior.read, getExterior: exterior.stream })
    router.service(ParkingClimatizationService, { getLatestParkingClimatization: climate.read, getParkingClimatization: climate.stream })
    router.service(HealthService, { getHealth: health.stream })
    router.service(OdometerService, { getOdometer: odometer.stream })
    router.service(AvailabilityService, { getLatestAvailability: availability.read, getAvailability: availability.stream })
    router.service(DtlInternetService, {
        getLastKnownLocation: location.read,
        streamLastKnownLocations: location.stream,
        getLastParkedLocation: ({ vin }, context) => {
            const { parkedPosition } = authorizeCar(control, vin, context).definition

            return { position: parkedPosition && encoders.encodePosition({ readings: parkedPosition, reportedAt: parkedPosition.reportedAt }) }
        }
    })
}
