import { TRUE_EFFECTS } from "__tests__/stores/car/commands/TrueCar"
import { getCommandKind } from "models/commandDefinitions"
import { describeCommand } from "utils/describeCommand"

const STATE_COMMAND_TYPES = Object.keys(TRUE_EFFECTS).filter((type) => getCommandKind(type) === "state")

test.each(STATE_COMMAND_TYPES)("%s has a text for a car that was already in that state", (type) => {
    expect(describeCommand({ type, status: "unchanged" })).toMatch(/already/i)
})
