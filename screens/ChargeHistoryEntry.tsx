import { faBolt } from "@fortawesome/free-solid-svg-icons/faBolt"
import { faClockRotateLeft } from "@fortawesome/free-solid-svg-icons/faClockRotateLeft"
import { faPen } from "@fortawesome/free-solid-svg-icons/faPen"
import CardBadge from "components/CardBadge"
import ChargeChart from "components/charging/ChargeChart"
import { PlotPoint } from "components/charging/ChargePlot"
import ConfirmButton from "components/ConfirmButton"
import FigureCard from "components/FigureCard"
import CardFooter from "components/history/CardFooter"
import ChargeFacts from "components/history/ChargeFacts"
import {
    capitalizeText,
    describeChargeDate,
    describeCostSource,
    describeLevels,
    formatEnergy,
    getRiseAccuracy
} from "components/history/describeCharge"
import LinkRow from "components/LinkRow"
import RowContent from "components/RowContent"
import ChargeLocationRow from "components/savedLocations/ChargeLocationRow"
import ScrollScreen from "components/ScrollScreen"
import StatusMessage from "components/StatusMessage"
import Touchable from "components/Touchable"
import ValuePill from "components/ValuePill"
import { useSelectedCar, useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { Charge, getAddedPct, getOuterPeriod } from "models/charges/charge"
import { calculateCost, calculateEnergyKwh } from "models/charges/chargeCost"
import { ReactElement, useLayoutEffect } from "react"
import { StackScreenProps } from "screens/routes"
import { getPercentFigure } from "utils/formatMeasurement"
import { formatMoney } from "utils/formatMoney"
import { translate } from "utils/i18n"

/** Extends the samples to the charge's start and end levels. */
const listPlotPoints = (charge: Charge): PlotPoint[] => {
    const { samples, startLevel, endLevel } = charge
    const { start, end } = getOuterPeriod(charge)

    return [
        start < (samples[0]?.time ?? Infinity) ? { time: start, batteryPct: startLevel.pct, isReading: false } : [],
        samples.map((sample) => ({ ...sample, isReading: true })),
        end > (samples.at(-1)?.time ?? -Infinity) ? { time: end, batteryPct: endLevel.pct, isReading: false } : []
    ].flat()
}

const ChargeHistoryEntry = ({ navigation, route }: StackScreenProps<"ChargeHistoryEntry">): ReactElement => {
    const { clockStore, settingsStore } = useStore()
    const { chargeHistoryStore, profileStore } = useSelectedCar()
    const { capacityKwh } = profileStore
    const charge = chargeHistoryStore.findCharge(route.params)
    const title = charge ? describeChargeDate(charge, clockStore.now, settingsStore.units) : ""

    useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title])

    if (charge === undefined) {
        return <StatusMessage icon={faClockRotateLeft} title={translate("Charge_Removed")} />
    }

    const energyKwh = calculateEnergyKwh(charge, capacityKwh)
    const cost = calculateCost(charge, capacityKwh)
    const openCorrection = (): void => navigation.navigate("ChargeCorrection", route.params)

    const deleteCharge = (): void => {
        navigation.goBack()
        chargeHistoryStore.deleteCharge(charge)
    }

    return (
        <ScrollScreen placement="stack">
            <FigureCard
                label={translate(`Charge_Added_${getRiseAccuracy(charge)}`)}
                figure={getPercentFigure(getAddedPct(charge) || null)}
                badge={charge.isRapid && <CardBadge icon={faBolt} text={translate("Charge_Rapid")} />}
            >
                <CardFooter
                    title={capitalizeText(describeLevels(charge))}
                    detail={energyKwh === null ? null : translate("Accuracy_About", { value: formatEnergy(energyKwh) })}
                />
            </FigureCard>
            {charge.samples.length > 0 && (
                <ChargeChart
                    title={translate("Charge_ChartTitle")}
                    points={listPlotPoints(charge)}
                    isRapid={charge.isRapid}
                    dashCaption={translate("Charge_ChartGaps")}
                />
            )}
            <Touchable accessibilityHint={translate("Charge_Correct")} onPress={openCorrection}>
                <RowContent title={translate("Cost_Title")} hint={describeCostSource(charge, capacityKwh)}>
                    <ValuePill text={cost ? formatMoney(cost) : translate("Cost_Add")} />
                </RowContent>
            </Touchable>
            <ChargeFacts charge={charge} />
            <ChargeLocationRow
                charge={charge}
                onAdd={(position) => navigation.navigate("SavedLocationAdd", { position, source: "charge" })}
                onEdit={(id) => navigation.navigate("SavedLocationEdit", { id })}
            />
            <LinkRow icon={faPen} title={translate("Charge_Correct")} hint={translate("Charge_CorrectHint")} onPress={openCorrection} />
            <ConfirmButton
                title={translate("Charge_Delete")}
                question={translate("Charge_DeleteTitle")}
                consequence={translate("Charge_DeleteText")}
                onConfirm={deleteCharge}
            />
        </ScrollScreen>
    )
}

export default observer(ChargeHistoryEntry)
