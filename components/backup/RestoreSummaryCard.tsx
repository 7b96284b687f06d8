import { faCircleCheck } from "@fortawesome/free-solid-svg-icons/faCircleCheck"
import Notice from "components/Notice"
import RowContent from "components/RowContent"
import { useAnnouncement } from "hooks/useAnnouncement"
import { ReactElement } from "react"
import { RestoreSummary } from "stores/account/backup/restoreBackup"
import { translate } from "utils/i18n"

type CountName = keyof RestoreSummary

const CHANGE_COUNT_NAMES: CountName[] = ["addedChargeCount", "updatedChargeCount", "addedLocationCount", "restoredSettingCount"]
const WARNING_COUNT_NAMES: CountName[] = ["keptChargeCount", "keptSettingCount", "unlistedCarCount"]

const describeCounts = (summary: RestoreSummary, names: CountName[]): string[] =>
    names.filter((name) => summary[name] > 0).map((name) => translate(`Restore_${name}`, { count: summary[name] }))

interface RestoreSummaryCardProps {
    summary: RestoreSummary
}

const RestoreSummaryCard = ({ summary }: RestoreSummaryCardProps): ReactElement => {
    const changes = describeCounts(summary, CHANGE_COUNT_NAMES)
    const title = translate(changes.length > 0 ? "Restore_Done" : "Restore_NothingNew")

    useAnnouncement(title)

    return (
        <>
            <RowContent icon={faCircleCheck} iconColor="charging" title={title} hint={changes.join("\n")} />
            {describeCounts(summary, WARNING_COUNT_NAMES).map((text) => (
                <Notice key={text} text={text} />
            ))}
        </>
    )
}

export default RestoreSummaryCard
