import { CAR_A } from "dev/fakes/cannedData"
import { canHeatSeat, getSeatRole, SEATS } from "models/climate"

test.each([
    ["left", ["driver", "passenger", "rearLeft", "rearRight"]],
    ["right", ["passenger", "driver", "rearLeft", "rearRight"]],
    [null, ["frontLeft", "frontRight", "rearLeft", "rearRight"]]
] as const)("with steering side %s the seats are %j", (steeringSide, expected) => {
    expect(SEATS.map((seat) => getSeatRole(seat, steeringSide))).toEqual(expected)
})

test("only a capability that is reported false rules a seat out", () => {
    const capabilities = { ...CAR_A.capabilities, canHeatFrontSeats: null, canHeatRearSeats: false }

    expect(SEATS.filter((seat) => canHeatSeat(seat, capabilities))).toEqual(["frontLeft", "frontRight"])
})
