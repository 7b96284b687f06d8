import { findLoginAction, toLoginError } from "server/polestar/identity/loginPage"

describe("findLoginAction", () => {
    it("unescapes the URL", () => {
        const html = String.raw`{"pageId": "login", "url": {"loginAction": "https:\/\/login.invalid\/a?b=1&amp;c=2\u0026d=3",},}`

        expect(findLoginAction(html)).toBe("https://login.invalid/a?b=1&c=2&d=3")
    })

    it("ignores the action of a page that is not the password form", () => {
        expect(findLoginAction('{"pageId": "terms", "url": {"loginAction": "/accept"}}')).toBeUndefined()
    })
})

describe("toLoginError", () => {
    it.each([
        ["invalidCredentials", '{"pageId": "login", "message": {"summary": "Ogiltigt \\"lösenord\\" {0}", "type": "error"}}'],
        ["invalidCredentials", '{"message": {"type": "error", "summary": "Account locked"}, "pageId": "login.ftl"}'],
        ["accountActionRequired", '{"pageId": "login-update-password", "message": {"type": "error"}}'],
        ["makerUnavailable", '{"pageId": "login", "message": {"type": "info"}, "banner": {"type": "error"}}'],
        ["makerUnavailable", '{"pageId": "error", "message": {"type": "error"}}'],
        ["makerUnavailable", "<html>Maintenance</html>"]
    ])("returns %s for %s", (code, html) => {
        expect(toLoginError(html).code).toBe(code)
    })
})
