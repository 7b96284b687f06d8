import AppText from "components/AppText"
import RestoreSummaryCard from "components/backup/RestoreSummaryCard"
import Footnote from "components/Footnote"
import Notice from "components/Notice"
import PillButton from "components/PillButton"
import ScrollScreen from "components/ScrollScreen"
import SectionHeading from "components/SectionHeading"
import { useAccountStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement, useEffect } from "react"
import { MAX_BACKUP_MEGABYTES } from "stores/account/backup/backupFile"
import { translate } from "utils/i18n"

const SettingsBackup = (): ReactElement => {
    const { backupStore, fileTransferStore } = useAccountStore()
    const { restoreResult } = backupStore
    const { activeTransfer } = fileTransferStore

    useEffect(() => () => backupStore.clearRestoreResult(), [backupStore])

    if (restoreResult !== null) {
        return (
            <ScrollScreen placement="stack">
                {"summary" in restoreResult ? (
                    <RestoreSummaryCard summary={restoreResult.summary} />
                ) : (
                    <>
                        <Notice text={translate(`RestoreError_${restoreResult.error}`, { maxMegabytes: MAX_BACKUP_MEGABYTES })} />
                        <PillButton title={translate("Restore_ChooseFile")} onPress={() => backupStore.restoreFromFile()} />
                    </>
                )}
                <PillButton title={translate("Button_Done")} variant="outlined" onPress={() => backupStore.clearRestoreResult()} />
            </ScrollScreen>
        )
    }

    return (
        <ScrollScreen placement="stack">
            <SectionHeading title={translate("Backup_SaveHeading")} />
            <AppText color="textSecondary">{translate("Backup_SaveText")}</AppText>
            <PillButton title={translate("Backup_Save")} isBusy={activeTransfer === "backup"} onPress={() => backupStore.saveBackup()} />
            <Footnote text={translate("Backup_Privacy")} />

            <SectionHeading title={translate("Backup_RestoreHeading")} />
            <AppText color="textSecondary">{translate("Backup_RestoreText")}</AppText>
            <PillButton
                title={translate("Backup_Restore")}
                variant="outlined"
                isBusy={activeTransfer === "restore"}
                onPress={() => backupStore.restoreFromFile()}
            />
        </ScrollScreen>
    )
}

export default observer(SettingsBackup)
