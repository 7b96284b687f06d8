import { TRUE_EFFECTS } from "__tests__/stores/car/commands/TrueCar"
import { getCommandKind } from "models/commandDefinitions"
import { describeCommand } from "utils/describeCommand"

const listCommandTypes = (kind) => Object.keys(TRUE_EFFECTS).filter((type) => getCommandKind(type) === kind)

test.each(listCommandTypes("state"))("%s has a text for a car that was already in that state", (type) => {
    expect(describeCommand({ type, status: "unchanged" })).toMatch(/already/i)
})

test.each(listCommandTypes("setting"))("%s has a text for a change that the car has not accepted yet", (type) => {
    expect(describeCommand({ type, status: "waiting" })).toMatch(/waiting for the car$/)
})
