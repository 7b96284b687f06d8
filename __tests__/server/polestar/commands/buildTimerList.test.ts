import { toBinary } from "@bufbuild/protobuf"
import { decodeHex } from "__tests__/support/backendWireVectors"
import { addUtcOffset, WORKDAY_VALUES } from "__tests__/support/carSettings"
import { CONTROL_VECTORS } from "__tests__/support/controlVectors"
import { buildTimerList } from "server/polestar/commands/buildTimerList"
import { GetTimersResponseSchema, ParkingTimerSchema } from "server/polestar/generated/climate_timer_pb"
import { decodeParkingTimer, mergePendingTimers } from "server/polestar/state/decoders/decodeSettings"

const readTimers = (hex) => mergePendingTimers(decodeHex(GetTimersResponseSchema, hex))

test("an added timer takes the lowest free index", () => {
    const timers = readTimers(CONTROL_VECTORS.climateTimersPendingEditAndDeleteResponse)

    expect(buildTimerList(timers, addUtcOffset(WORKDAY_VALUES)).map(({ index }) => index)).toEqual([0, 2, 1])
})

test("a timer that is only switched keeps its time zone and its undeclared fields", () => {
    const [timer] = readTimers(CONTROL_VECTORS.climateTimersOneOffZerosOmittedResponse)
    const [switchedTimer] = buildTimerList([timer], addUtcOffset({ ...decodeParkingTimer(timer), isOn: true }))

    timer.activated = true

    expect(toBinary(ParkingTimerSchema, switchedTimer)).toEqual(toBinary(ParkingTimerSchema, timer))
})

test("a timer with a new time takes the phone's offset", () => {
    const [timer] = readTimers(CONTROL_VECTORS.climateTimersOneOffZerosOmittedResponse)

    expect(buildTimerList([timer], addUtcOffset({ ...decodeParkingTimer(timer), readyAt: "08:05" }))).toMatchObject([
        { timerId: timer.timerId, readyAt: { hour: 8, minute: 5, timeZone: { offsetMinutes: 60 } } }
    ])
})
