import { nicknameSchema } from "models/car"

test.each([
    ["  Snow \n Bear ", "Snow Bear"],
    ["Zoe\u0308", "Zo\u00eb"],
    ["   ", ""],
    ["🐻".repeat(24), "🐻".repeat(24)]
])("the nickname %j is saved as %j", (text, expected) => {
    expect(nicknameSchema.parse(text)).toBe(expected)
})

test("a nickname of 25 characters is refused", () => {
    expect(nicknameSchema.safeParse("a".repeat(25)).success).toBe(false)
})
