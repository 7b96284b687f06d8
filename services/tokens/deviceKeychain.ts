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

export const deviceKeychain: Keychain = {
    read: async (item) => {
        const credentials = await getGenericPassword(getItemOptions(item))

        return credentials === false ? null : credentials.password
    },
    write: async (item, value) => {
        const result = await setGenericPassword(item, value, getItemOptions(item))

        if (result === false) {
            throw new Error(`setGenericPassword returned false for item "${item}"`)
        }
    },
    remove: async (item) => {
        await resetGenericPassword({ service: getServiceName(item) })
    },
    isPasscodeSet: () => isPasscodeAuthAvailable()
}
