import { emitNativeEvent, platformBridge } from "__tests__/support/device/platformBridge"
import { AppState, NativeModules, Platform } from "react-native"
// Runs the mock factory below, which installs the native module.
import "react-native-keychain"
import { deviceKeychain } from "services/tokens/deviceKeychain"

jest.mock("react-native-bootsplash", () => ({ hide: jest.fn() }))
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

const setAppState = (state) => {
    AppState.currentState = state
    AppState.addEventListener.mock.lastCall?.[1](state)
}

const enterBackground = () => {
    platformBridge.isPhoneSceneForeground.mockReturnValue(false)
    emitNativeEvent("phoneSceneBackground")
}

const flushPromises = () => new Promise((resolve) => setTimeout(resolve))

beforeEach(() => {
    Object.values(nativeKeychain).forEach((method) => method.mockReset())
    nativeKeychain.isPasscodeAuthAvailable.mockResolvedValue(true)
    platformBridge.isPhoneSceneForeground.mockReturnValue(true)
    AppState.currentState = "active"
})

test("writes the protected key behind biometrics or the passcode", async () => {
    await deviceKeychain.write("protectedKey", "key")

    expect(getWriteOptions()).toMatchObject({
        accessControl: "BiometryAnyOrDevicePasscode",
        accessible: "AccessibleWhenPasscodeSetThisDeviceOnly",
        storage: "KeystoreAESGCM"
    })
})

test.each(["tokens", "unprotectedKey", "backgroundTokens"])("writes %s for this device only, readable without a prompt", async (item) => {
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

test("reads the protected key as absent once the passcode has been removed", async () => {
    nativeKeychain.isPasscodeAuthAvailable.mockResolvedValue(false)
    nativeKeychain.getGenericPasswordForOptions.mockImplementation(async () =>
        Platform.OS === "android" ? Promise.reject({ code: "E_CRYPTO_FAILED" }) : false
    )

    expect(await deviceKeychain.read("protectedKey")).toBeNull()
})

describe("while the app is in the foreground but not active", () => {
    test.each([
        ["read", "getGenericPasswordForOptions"],
        ["write", "setGenericPasswordForOptions"]
    ])("a %s of the protected key is refused without a prompt once the background is reported", async (method, nativeMethod) => {
        AppState.currentState = "background"

        const result = deviceKeychain[method]("protectedKey", "key")
        await flushPromises()
        enterBackground()

        await expect(result).rejects.toThrow("background")
        expect(nativeKeychain[nativeMethod]).not.toHaveBeenCalled()
    })

    test("a read of the protected key prompts once the app is active", async () => {
        AppState.currentState = "inactive"
        nativeKeychain.getGenericPasswordForOptions.mockResolvedValue({ password: "key" })

        const result = deviceKeychain.read("protectedKey")
        setAppState("active")

        expect(await result).toBe("key")
    })

    test("a failed prompt rejects only once it is known that the owner has left", async () => {
        nativeKeychain.getGenericPasswordForOptions.mockImplementation(async () => {
            AppState.currentState = "background"
            throw new Error("Cancelled by the system")
        })

        const wasForegroundAtRejection = deviceKeychain.read("protectedKey").catch(() => platformBridge.isPhoneSceneForeground())
        await flushPromises()
        enterBackground()

        expect(await wasForegroundAtRejection).toBe(false)
    })
})
