import { nicknameSchema } from "models/nickname"

test.each([
    ["  Snow \n Bear ", "Snow Bear"],
    ["Zoe\u0308", "Zo\u00eb"],
    ["   ", ""],
    ["\u200b", ""],
    ["\u2060 \u200d\u3164", ""],
    ["The Johansson family 👨‍👩‍👧‍👦🇸🇪", "The Johansson family 👨‍👩‍👧‍👦🇸🇪"],
    ["🐻".repeat(24), "🐻".repeat(24)]
])("the nickname %j is saved as %j", (text, expected) => {
    expect(nicknameSchema.parse(text)).toBe(expected)
})

test("a nickname of 25 characters is refused", () => {
    expect(nicknameSchema.safeParse("a".repeat(25)).success).toBe(false)
})

test("one letter with a thousand combining marks is refused", () => {
    expect(nicknameSchema.safeParse(`a${"\u0301".repeat(1000)}`).success).toBe(false)
})
