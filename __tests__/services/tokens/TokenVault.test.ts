import { advanceTime, createPhone } from "__tests__/support/phone"
import { TokenVault } from "services/tokens/TokenVault"

const TOKENS = { accessToken: "access-1", refreshToken: "refresh-1", expiresAt: "2027-01-08T11:00:00.000Z" }
const ROTATED_TOKENS = { ...TOKENS, accessToken: "access-2", refreshToken: "r".repeat(8000) }

const createVault = async (keyItem) => {
    const { keychain } = createPhone({ hasPasscode: true })
    const vault = new TokenVault(keychain)

    await vault.create(TOKENS)
    await vault.saveKey(keyItem)

    return { keychain, items: keychain.storage.items, vault, nextProcessVault: new TokenVault(keychain) }
}

test("the keychain holds no readable token", async () => {
    const { items } = await createVault("protectedKey")

    expect(items.get("tokens") + Buffer.from(items.get("tokens"), "hex").toString()).not.toMatch(/access-1|refresh-1/)
})

test("with a protected key, a new process has the tokens only after the prompt", async () => {
    const { nextProcessVault } = await createVault("protectedKey")
    expect(await nextProcessVault.loadFullTokens()).toBeNull()

    await nextProcessVault.loadProtectedKey()

    expect(await nextProcessVault.loadFullTokens()).toEqual(TOKENS)
})

test("a rotation does not prompt", async () => {
    const { keychain, vault } = await createVault("protectedKey")

    await vault.saveFullTokens(ROTATED_TOKENS)

    expect(keychain.promptCount).toBe(0)
})

test("with an unprotected key, a new process reads the rotated tokens", async () => {
    const { vault, nextProcessVault } = await createVault("unprotectedKey")

    await vault.saveFullTokens(ROTATED_TOKENS)

    expect(await nextProcessVault.loadFullTokens()).toEqual(ROTATED_TOKENS)
})

test.each([
    ["tokens", "not hex"],
    ["tokens", "00".repeat(80)],
    ["unprotectedKey", "00".repeat(32)]
])("a damaged %s item gives no tokens", async (item, value) => {
    const { items, nextProcessVault } = await createVault("unprotectedKey")

    items.set(item, value)

    expect(await nextProcessVault.loadFullTokens()).toBeNull()
})

test.each([
    ["saveFullTokens", ROTATED_TOKENS],
    ["saveBackgroundTokens", ROTATED_TOKENS],
    ["saveKey", "unprotectedKey"]
])("a slow %s leaves nothing after clear", async (method, value) => {
    const { keychain, items, vault } = await createVault("protectedKey")
    jest.spyOn(keychain, "write").mockImplementation((item, text) => new Promise((resolve) => setTimeout(() => resolve(items.set(item, text)), 1000)))

    vault[method](value)
    await advanceTime()
    vault.clear()
    await advanceTime(1000)

    expect([...items.keys()]).toEqual([])
})

test("a slow read of the absent unprotected key does not discard the protected key", async () => {
    const { keychain, nextProcessVault } = await createVault("protectedKey")
    jest.spyOn(keychain, "read").mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 1000, null)))
    nextProcessVault.loadFullTokens()
    await advanceTime()

    await nextProcessVault.loadProtectedKey()
    await advanceTime(1000)

    expect(await nextProcessVault.loadFullTokens()).toEqual(TOKENS)
})

describe("a response with both pairs", () => {
    const background = { accessToken: "background-access-2", refreshToken: "background-refresh-2" }

    test("gives a new process the background pair without a prompt", async () => {
        const { keychain, vault, nextProcessVault } = await createVault("protectedKey")

        await vault.saveFullTokens({ ...ROTATED_TOKENS, background })

        expect(await nextProcessVault.loadBackgroundTokens()).toEqual({ ...background, expiresAt: TOKENS.expiresAt })
        expect(keychain.promptCount).toBe(0)
    })

    test("is saved with the full pair first", async () => {
        const { keychain, vault } = await createVault("protectedKey")
        const writeSpy = jest.spyOn(keychain, "write")

        await vault.saveFullTokens({ ...ROTATED_TOKENS, background })

        expect(writeSpy.mock.calls.map(([item]) => item)).toEqual(["tokens", "backgroundTokens"])
    })
})
