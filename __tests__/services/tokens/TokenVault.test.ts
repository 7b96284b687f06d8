import { advanceTime, createPhone } from "__tests__/support/phone"
import { TokenVault } from "services/tokens/TokenVault"

const TOKENS = { accountId: "account-1", accessToken: "access-1", refreshToken: "refresh-1", expiresAt: "2027-01-08T11:00:00.000Z" }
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
    expect(await nextProcessVault.loadTokens()).toBeNull()

    await nextProcessVault.loadProtectedKey()

    expect(await nextProcessVault.loadTokens()).toEqual(TOKENS)
})

test("a rotation does not prompt", async () => {
    const { keychain, vault } = await createVault("protectedKey")

    await vault.saveTokens(ROTATED_TOKENS)

    expect(keychain.promptCount).toBe(0)
})

test("with an unprotected key, a new process reads the rotated tokens", async () => {
    const { vault, nextProcessVault } = await createVault("unprotectedKey")

    await vault.saveTokens(ROTATED_TOKENS)

    expect(await nextProcessVault.loadTokens()).toEqual(ROTATED_TOKENS)
})

test.each([
    ["tokens", "not hex"],
    ["tokens", "00".repeat(80)],
    ["unprotectedKey", "00".repeat(32)]
])("a damaged %s item gives no tokens", async (item, value) => {
    const { items, nextProcessVault } = await createVault("unprotectedKey")

    items.set(item, value)

    expect(await nextProcessVault.loadTokens()).toBeNull()
})

test.each([
    ["saveTokens", ROTATED_TOKENS],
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
    nextProcessVault.loadTokens()
    await advanceTime()

    await nextProcessVault.loadProtectedKey()
    await advanceTime(1000)

    expect(await nextProcessVault.loadTokens()).toEqual(TOKENS)
})
