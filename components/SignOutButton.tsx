import BackupOffer from "components/backup/BackupOffer"
import ConfirmButton from "components/ConfirmButton"
import { useStore } from "hooks/useStore"
import { ReactElement } from "react"
import { translate } from "utils/i18n"

const SignOutButton = (): ReactElement => {
    const { authStore } = useStore()

    return (
        <ConfirmButton
            title={translate("SignOut_Button")}
            question={translate("SignOut_ConfirmTitle")}
            consequence={translate("SignOut_ConfirmText")}
            onConfirm={() => authStore.signOut()}
        >
            <BackupOffer />
        </ConfirmButton>
    )
}

export default SignOutButton
