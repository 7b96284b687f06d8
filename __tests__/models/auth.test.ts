import { credentialsSchema } from "models/auth"

test("the email is trimmed and lower-cased, and the password stays as typed", () => {
    expect(credentialsSchema.parse({ email: " Owner@Example.COM\n", password: " Pä ss " })).toEqual({
        email: "owner@example.com",
        password: " Pä ss "
    })
})

test.each([
    ["+447700900123", "+447700900123"],
    [" +44 7700 900-123 ", "+447700900123"],
    ["+44 (0)7700 900123", "+447700900123"],
    ["\u202a+1 (202) 555\u20110123\u202c", "+12025550123"],
    ["(0)7700 900123", "07700900123"]
])("the mobile number %j becomes %s", (email, expected) => {
    expect(credentialsSchema.parse({ email, password: "secret" }).email).toBe(expected)
})

test.each([
    ["email", { email: "123", password: "secret" }],
    ["email", { email: "owner", password: "secret" }],
    ["email", { email: "own er@example.com", password: "secret" }],
    ["password", { email: "owner@example.com", password: "" }]
])("the error names %s for %j", (field, credentials) => {
    expect(credentialsSchema.safeParse(credentials).error.issues).toMatchObject([{ path: [field] }])
})
