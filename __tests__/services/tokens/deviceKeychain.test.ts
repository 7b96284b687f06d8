import { NativeModules } from "react-native"
import { deviceKeychain } from "services/tokens/deviceKeychain"

jest.mock("react-native-keychain", () => {
    jest.requireActual("react-native").NativeModules.RNKeychainManager = {
        getGenericPasswordForOptions: jest.fn(),
        isPasscodeAuthAvailable: jest.fn(),
        resetGenericPasswordForOptions: jest.fn(),
        setGenericPasswordForOptions: jest.fn()
    }

    return jest.requireActual("react-native-keychain")
})

const nativeKeychain = NativeModules.RNKeychainManager
const getWriteOptions = () => nativeKeychain.setGenericPasswordForOptions.mock.lastCall[0]

beforeEach(() => Object.values(nativeKeychain).forEach((method) => method.mockReset()))

test("writes the protected key behind biometrics or the passcode", async () => {
    await deviceKeychain.write("protectedKey", "key")

    expect(getWriteOptions()).toMatchObject({
        accessControl: "BiometryAnyOrDevicePasscode",
        accessible: "AccessibleWhenPasscodeSetThisDeviceOnly",
        storage: "KeystoreAESGCM"
    })
})

test.each(["tokens", "unprotectedKey"])("writes %s for this device only, readable without a prompt", async (item) => {
    await deviceKeychain.write(item, "value")

    expect(getWriteOptions()).toMatchObject({ accessible: "AccessibleAfterFirstUnlockThisDeviceOnly", storage: "KeystoreAESGCM_NoAuth" })
    expect(getWriteOptions()).not.toHaveProperty("accessControl")
})

test.each(["tokens", "protectedKey", "unprotectedKey"])("writes the value of %s under its own service name", async (item) => {
    await deviceKeychain.write(item, "value")

    expect(nativeKeychain.setGenericPasswordForOptions).toHaveBeenCalledWith(
        expect.objectContaining({ service: `app.ursa.companion.${item}` }),
        item,
        "value"
    )
})

test("rejects a write that stored nothing", async () => {
    nativeKeychain.setGenericPasswordForOptions.mockResolvedValue(false)

    await expect(deviceKeychain.write("tokens", "value")).rejects.toThrow('item "tokens"')
})

test("reads the protected key with a titled prompt", async () => {
    nativeKeychain.getGenericPasswordForOptions.mockResolvedValue({ password: "key" })

    expect(await deviceKeychain.read("protectedKey")).toBe("key")
    expect(nativeKeychain.getGenericPasswordForOptions.mock.lastCall[0]).toMatchObject({
        service: "app.ursa.companion.protectedKey",
        accessControl: "BiometryAnyOrDevicePasscode",
        authenticationPrompt: { title: "Confirm it's you" }
    })
})

test("reads an absent item as null", async () => {
    nativeKeychain.getGenericPasswordForOptions.mockResolvedValue(false)

    expect(await deviceKeychain.read("tokens")).toBeNull()
})

test("rejects a read whose prompt is cancelled", async () => {
    nativeKeychain.getGenericPasswordForOptions.mockRejectedValue({ code: "E_AUTH_CANCELED" })

    await expect(deviceKeychain.read("protectedKey")).rejects.toEqual({ code: "E_AUTH_CANCELED" })
})

test("removes only the given item", async () => {
    await deviceKeychain.remove("unprotectedKey")

    expect(nativeKeychain.resetGenericPasswordForOptions.mock.calls).toEqual([[{ service: "app.ursa.companion.unprotectedKey" }]])
})

test.each([true, false])("reports isPasscodeSet as %s", async (isSet) => {
    nativeKeychain.isPasscodeAuthAvailable.mockResolvedValue(isSet)

    expect(await deviceKeychain.isPasscodeSet()).toBe(isSet)
})
