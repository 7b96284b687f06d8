import { CAR_A } from "dev/fakes/cannedData"
import { isCommandSupported } from "models/commandDefinitions"

describe.each([
    ["lock", "canLock"],
    ["unlock", "canUnlock"],
    ["boot", "canUnlockBoot"],
    ["flash", "canFlash"],
    ["heat", "canHeat"],
    ["cool", "canCool"],
    ["stopClimate", "canHeat"]
] as const)("%s", (type, capability) => {
    test(`is unsupported when ${capability} is false`, () => {
        expect(isCommandSupported(type, { ...CAR_A.capabilities, [capability]: false })).toBe(false)
    })

    test.each([true, null])(`is supported when ${capability} is %s`, (value) => {
        expect(isCommandSupported(type, { ...CAR_A.capabilities, [capability]: value })).toBe(true)
    })
})
