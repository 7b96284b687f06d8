import { credentialsSchema } from "models/auth"

test("the email is trimmed and lower-cased, and the password stays as typed", () => {
    expect(credentialsSchema.parse({ email: " Owner@Example.COM\n", password: " Pä ss " })).toEqual({
        email: "owner@example.com",
        password: " Pä ss "
    })
})

test.each([
    ["email", { email: "owner", password: "secret" }],
    ["email", { email: "own er@example.com", password: "secret" }],
    ["password", { email: "owner@example.com", password: "" }]
])("the error names %s for %j", (field, credentials) => {
    expect(credentialsSchema.safeParse(credentials).error.issues).toMatchObject([{ path: [field] }])
})
