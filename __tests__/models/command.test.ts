import { commandRequestSchema } from "models/command"

const IDENTITY = { id: "0b0e6f0e-6c0b-4a53-9f55-3f1c2f8d7a01", createdAt: "2027-01-08T10:00:00Z" }

test.each([
    ["setChargeLimit", { targetPct: 40 }, "targetPct"],
    ["setChargeLimit", { targetPct: 85 }, "targetPct"],
    ["setChargeLimit", { targetPct: 110 }, "targetPct"],
    ["seatToggle", { heatedSeats: [], tempC: 60 }, "tempC"],
    ["heat", { heatedSeats: ["driver"] }, "heatedSeats"]
])("%s with %j is refused with an error that names %s", (type, params, parameter) => {
    expect(commandRequestSchema.safeParse({ ...IDENTITY, type, params }).error.issues[0].path).toContain(parameter)
})
