import { faFingerprint } from "@fortawesome/free-solid-svg-icons/faFingerprint"
import ConfirmButton from "components/ConfirmButton"
import PillButton from "components/PillButton"
import ScrollScreen from "components/ScrollScreen"
import SignOutButton from "components/SignOutButton"
import StatusMessage from "components/StatusMessage"
import { useAccountStore, useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement } from "react"
import { translate } from "utils/i18n"

const AppLock = (): ReactElement => {
    const { authStore } = useStore()
    const { appLockStore } = useAccountStore()
    const { hasAuthenticationFailed, isAuthenticating } = appLockStore

    return (
        <ScrollScreen placement="fullScreen">
            <StatusMessage
                icon={faFingerprint}
                title={translate("AppLock_Title")}
                text={translate(hasAuthenticationFailed ? "AppLock_FailedText" : "AppLock_Text")}
            >
                <PillButton
                    title={translate(hasAuthenticationFailed ? "Button_Retry" : "AppLock_Unlock")}
                    isBusy={isAuthenticating}
                    onPress={() => appLockStore.authenticateOwner()}
                />
                {hasAuthenticationFailed && (
                    <>
                        <ConfirmButton
                            title={translate("AppLock_UsePassword")}
                            question={translate("AppLock_UsePasswordTitle")}
                            consequence={translate("AppLock_UsePasswordText")}
                            isDestructive={false}
                            onConfirm={() => authStore.expireSession()}
                        />
                        <SignOutButton />
                    </>
                )}
            </StatusMessage>
        </ScrollScreen>
    )
}

export default observer(AppLock)
