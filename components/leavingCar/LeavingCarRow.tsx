import { faPersonWalking } from "@fortawesome/free-solid-svg-icons/faPersonWalking"
import LinkRow from "components/LinkRow"
import { useAccountStore, useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement } from "react"
import { formatTime } from "utils/formatTime"
import { translate } from "utils/i18n"

interface LeavingCarRowProps {
    onPress: () => void
}

const LeavingCarRow = ({ onPress }: LeavingCarRowProps): ReactElement => {
    const { clockStore, settingsStore } = useStore()
    const { carDevices, hasPermission, lastRunAt } = useAccountStore().leavingCarStore

    const getHint = (): string => {
        if (carDevices.length > 0) {
            return hasPermission === false ? translate("LeavingCar_PermissionDenied") : carDevices.map(({ name }) => name).join(", ")
        }

        return lastRunAt === null
            ? translate("LeavingCar_OffHint")
            : translate("LeavingCar_LastRunHint", { time: formatTime(lastRunAt, clockStore.now, settingsStore.units) })
    }

    return <LinkRow icon={faPersonWalking} title={translate("LeavingCar_Title")} hint={getHint()} onPress={onPress} />
}

export default observer(LeavingCarRow)
