import { parseConfig } from "server/config"

const KEY = Buffer.alloc(32, 0xfb)
const ENVIRONMENT = {
    TOKEN_ENCRYPTION_KEY: KEY.toString("base64"),
    POLESTAR_ISSUER_URL: "https://issuer.invalid",
    POLESTAR_LOGIN_URL: "https://login.invalid",
    POLESTAR_DISCOVERY_URL: "https://discovery.invalid/",
    POLESTAR_CLIENT_ID: "client",
    POLESTAR_REDIRECT_URI: "app://callback",
    POLESTAR_USER_AGENT: "agent/1.0"
}

describe("parseConfig", () => {
    it("listens on loopback port 4000 by default", () => {
        expect(parseConfig(ENVIRONMENT)).toMatchObject({ host: "127.0.0.1", port: 4000 })
    })

    it("trusts no proxy by default", () => {
        expect(parseConfig(ENVIRONMENT).trustedProxies).toBeUndefined()
    })

    it("has no image configuration by default", () => {
        expect(parseConfig(ENVIRONMENT).polestar.images).toBeUndefined()
    })

    it("names every missing variable at once", () => {
        const expectedLines = Object.keys(ENVIRONMENT).map((name) => `  ${name} is required`)

        expect(() => parseConfig({})).toThrow(expectedLines.join("\n"))
    })

    it("trims a value", () => {
        expect(parseConfig({ ...ENVIRONMENT, PORT: " 8080\r" }).port).toBe(8080)
    })

    it("treats a blank value as unset", () => {
        expect(parseConfig({ ...ENVIRONMENT, STATIONS_FILE: " " }).stationsFile).toBeUndefined()
    })

    it("accepts a key in base64url", () => {
        expect([...parseConfig({ ...ENVIRONMENT, TOKEN_ENCRYPTION_KEY: KEY.toString("base64url") }).tokenEncryptionKeys[0]]).toEqual([...KEY])
    })

    it.each(["0.0.0.0", "::", "localhost"])("accepts HOST=%s", (host) => {
        expect(parseConfig({ ...ENVIRONMENT, HOST: host }).host).toBe(host)
    })

    it("splits TRUST_PROXY at commas", () => {
        expect(parseConfig({ ...ENVIRONMENT, TRUST_PROXY: "::1, 192.0.2.0/24" }).trustedProxies).toEqual(["::1", "192.0.2.0/24"])
    })

    it.each([
        ["TOKEN_ENCRYPTION_KEY", KEY.toString("hex"), "must be 32 bytes"],
        ["POLESTAR_ISSUER_URL", "issuer.invalid", "must be an absolute URL"],
        ["POLESTAR_LOGIN_URL", "http://login.invalid", "must use https"],
        ["POLESTAR_USER_AGENT", "agent\n1", "must be printable ASCII"],
        ["HOST", "127.0.0.1:4000", "must be an IP address or a host name"],
        ["PORT", "65536", "must be an integer"],
        ["TOKEN_ENCRYPTION_KEY", `${KEY.toString("base64")},short`, "must be 32 bytes"],
        ["REDIS_URL", "localhost:6379", "must be a redis:// or rediss:// URL"],
        ["REDIS_URL", "redis:6379", "must be a redis:// or rediss:// URL"],
        ["TRUST_PROXY", "true", "must be the proxies' IP addresses"]
    ])("refuses %s=%j", (name, value, expectedMessage) => {
        expect(() => parseConfig({ ...ENVIRONMENT, [name]: value })).toThrow(`${name} ${expectedMessage}`)
    })

    it("names the missing image variables when only one is set", () => {
        expect(() => parseConfig({ ...ENVIRONMENT, POLESTAR_IMAGE_API_KEY: "key" })).toThrow("POLESTAR_WEB_CLIENT_ID is required")
    })
})
