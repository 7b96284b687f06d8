import { faCircleCheck } from "@fortawesome/free-solid-svg-icons/faCircleCheck"
import Notice from "components/Notice"
import PillButton from "components/PillButton"
import RowContent from "components/RowContent"
import { useAccountStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement, useState } from "react"
import { ExportStatus } from "stores/account/FileTransferStore"
import { translate } from "utils/i18n"

/** Part of the sign-out sheet. The sheet covers toasts, so it shows the outcome itself. */
const BackupOffer = (): ReactElement => {
    const { appLockStore, backupStore, fileTransferStore } = useAccountStore()
    const [status, setStatus] = useState<ExportStatus | null>(null)

    if (appLockStore.isLocked) {
        return <Notice text={translate("BackupOffer_Locked")} />
    }

    if (status === "saved") {
        return <RowContent icon={faCircleCheck} iconColor="charging" title={translate("File_Saved_backup")} hint={translate("Backup_Privacy")} />
    }

    return (
        <>
            {status === "failed" && <Notice text={`${translate("File_SaveFailed")}. ${translate("File_SaveFailedHint")}`} />}
            <PillButton
                title={translate("BackupOffer_Save")}
                isBusy={fileTransferStore.activeTransfer === "backup"}
                onPress={async () => setStatus(await backupStore.saveBackup())}
            />
        </>
    )
}

export default observer(BackupOffer)
