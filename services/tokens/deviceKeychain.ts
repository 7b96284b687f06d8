import { Platform } from "react-native"
import {
    ACCESS_CONTROL,
    ACCESSIBLE,
    getGenericPassword,
    isPasscodeAuthAvailable,
    resetGenericPassword,
    setGenericPassword,
    SetOptions,
    STORAGE_TYPE
} from "react-native-keychain"
import { Keychain, KeychainItem } from "services/tokens/Keychain"
import { runKeychainPrompt } from "services/tokens/runKeychainPrompt"
import { translate } from "utils/i18n"

const getServiceName = (item: KeychainItem): string => `app.ursa.companion.${item}`

const getItemOptions = (item: KeychainItem): SetOptions => {
    const service = getServiceName(item)

    if (item !== "protectedKey") {
        return { service, accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, storage: STORAGE_TYPE.AES_GCM_NO_AUTH }
    }

    return {
        service,
        accessControl: ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
        accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
        // Without `storage`, an Android phone that has no passcode would store the item unprotected.
        storage: STORAGE_TYPE.AES_GCM,
        authenticationPrompt: { title: translate("Keychain_PromptTitle") }
    }
}

const readItem = async (item: KeychainItem): Promise<string | null> => {
    const credentials = await getGenericPassword(getItemOptions(item))

    return credentials === false ? null : credentials.password
}

const writeItem = async (item: KeychainItem, value: string): Promise<void> => {
    const result = await setGenericPassword(item, value, getItemOptions(item))

    if (result === false) {
        throw new Error(`setGenericPassword returned false for item "${item}"`)
    }
}

/** Removing the passcode destroys the key. iOS then reports the item as absent, and Android rejects the read. */
const readProtectedKey = async (): Promise<string | null> => {
    try {
        return await runKeychainPrompt(() => readItem("protectedKey"))
    } catch (error) {
        if (Platform.OS === "android" && !(await isPasscodeAuthAvailable())) {
            return null
        }

        throw error
    }
}

export const deviceKeychain: Keychain = {
    read: (item) => (item === "protectedKey" ? readProtectedKey() : readItem(item)),
    write: (item, value) => (item === "protectedKey" ? runKeychainPrompt(() => writeItem(item, value)) : writeItem(item, value)),
    remove: async (item) => {
        await resetGenericPassword({ service: getServiceName(item) })
    },
    isPasscodeSet: () => isPasscodeAuthAvailable()
}
