import { faClockRotateLeft } from "@fortawesome/free-solid-svg-icons/faClockRotateLeft"
import { faTriangleExclamation } from "@fortawesome/free-solid-svg-icons/faTriangleExclamation"
import ExportForm from "components/history/ExportForm"
import LoadingMessage from "components/LoadingMessage"
import PillButton from "components/PillButton"
import ScrollScreen from "components/ScrollScreen"
import StatusMessage from "components/StatusMessage"
import SwitchRow from "components/SwitchRow"
import { useAccountStore, useSelectedCar } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement, useEffect, useState } from "react"
import { translate } from "utils/i18n"

const ChargeExport = (): ReactElement => {
    const { chargeExportStore } = useAccountStore()
    const { vin, profile } = useSelectedCar()
    const { cars, hasLoadFailed } = chargeExportStore
    const [includesAllCars, setIncludesAllCars] = useState(false)

    useEffect(() => {
        chargeExportStore.loadCars()
    }, [chargeExportStore])

    if (cars === null) {
        return hasLoadFailed ? (
            <StatusMessage icon={faTriangleExclamation} title={translate("History_FailedTitle")}>
                <PillButton title={translate("Button_TryAgain")} onPress={() => chargeExportStore.loadCars()} />
            </StatusMessage>
        ) : (
            <LoadingMessage text={translate("History_Loading")} />
        )
    }

    const includedCars = cars.filter((car) => includesAllCars || car.vin === vin)

    return (
        <ScrollScreen placement="stack">
            {cars.some((car) => car.vin !== vin) && (
                <SwitchRow
                    title={translate("Export_AllCars")}
                    hint={translate(includesAllCars ? "Export_AllCarsHint" : "Export_OneCarHint", { carName: profile.nickname })}
                    isOn={includesAllCars}
                    onChange={setIncludesAllCars}
                />
            )}
            {includedCars.length > 0 ? (
                <ExportForm cars={includedCars} />
            ) : (
                <StatusMessage icon={faClockRotateLeft} title={translate("Export_NoCharges")} text={translate("History_EmptyText")} />
            )}
        </ScrollScreen>
    )
}

export default observer(ChargeExport)
