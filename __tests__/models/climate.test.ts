import { CAR_A } from "dev/fakes/cannedData"
import { canHeatSeat, getSeatRole, SEATS } from "models/climate"

test.each([
    { steeringSide: "left", seat: "frontLeft", expectedRole: "driver" },
    { steeringSide: "left", seat: "frontRight", expectedRole: "passenger" },
    { steeringSide: "left", seat: "rearLeft", expectedRole: "rearLeft" },
    { steeringSide: "right", seat: "frontLeft", expectedRole: "passenger" },
    { steeringSide: "right", seat: "frontRight", expectedRole: "driver" },
    { steeringSide: "right", seat: "rearRight", expectedRole: "rearRight" }
])("with steering side $steeringSide, the role of $seat is $expectedRole", ({ steeringSide, seat, expectedRole }) => {
    expect(getSeatRole(seat, steeringSide)).toBe(expectedRole)
})

test.each(SEATS)("without a steering side, %s is named by its position", (seat) => {
    expect(getSeatRole(seat, null)).toBe(seat)
})

test("only a capability that is reported false rules a seat out", () => {
    const capabilities = { ...CAR_A.capabilities, canHeatFrontSeats: null, canHeatRearSeats: false }

    expect(SEATS.filter((seat) => canHeatSeat(seat, capabilities))).toEqual(["frontLeft", "frontRight"])
})
