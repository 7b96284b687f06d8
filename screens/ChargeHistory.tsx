import { faClockRotateLeft } from "@fortawesome/free-solid-svg-icons/faClockRotateLeft"
import { faLocationDot } from "@fortawesome/free-solid-svg-icons/faLocationDot"
import { faTriangleExclamation } from "@fortawesome/free-solid-svg-icons/faTriangleExclamation"
import CarNameCaption from "components/car/CarNameCaption"
import ChargeRow from "components/history/ChargeRow"
import MonthBars from "components/history/MonthBars"
import MonthCard from "components/history/MonthCard"
import LinkRow from "components/LinkRow"
import LoadingMessage from "components/LoadingMessage"
import Notice from "components/Notice"
import PillButton from "components/PillButton"
import ScrollScreen from "components/ScrollScreen"
import StatusMessage from "components/StatusMessage"
import UnreadableDataNotice from "components/UnreadableDataNotice"
import { useSelectedCar, useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { summarizeMonth } from "models/charges/monthSummary"
import { getMonth, listMonthsUntil, Month, shiftMonth } from "models/month"
import { ReactElement, useEffect, useState } from "react"
import { StackScreenProps } from "screens/routes"
import { translate } from "utils/i18n"

const BAR_COUNT = 6

/** The first bar's distance starts at the last charge of the month before it. */
const listRequiredMonths = (lastBarMonth: Month): Month[] => listMonthsUntil(lastBarMonth, BAR_COUNT + 1)

const ChargeHistory = ({ navigation }: StackScreenProps<"ChargeHistory">): ReactElement => {
    const currentMonth = getMonth(useStore().clockStore.now)
    const { chargeHistoryStore, profileStore } = useSelectedCar()
    const { months, hasLoadFailed } = chargeHistoryStore
    const [monthOffset, setMonthOffset] = useState(0)
    const [chosenMonth, setChosenMonth] = useState<Month | null>(null)
    const lastBarMonth = shiftMonth(currentMonth, monthOffset)

    useEffect(() => {
        chargeHistoryStore.loadMonths(listRequiredMonths(lastBarMonth))
    }, [chargeHistoryStore, lastBarMonth])

    const shiftBars = async (offset: number): Promise<void> => {
        await chargeHistoryStore.loadMonths(listRequiredMonths(shiftMonth(lastBarMonth, offset)))
        setMonthOffset(monthOffset + offset)
        setChosenMonth(null)
    }

    const renderContent = (): ReactElement => {
        if (months === null || !listRequiredMonths(lastBarMonth).every((month) => chargeHistoryStore.getCharges(month))) {
            return hasLoadFailed ? (
                <StatusMessage icon={faTriangleExclamation} title={translate("History_FailedTitle")}>
                    <PillButton
                        title={translate("Button_TryAgain")}
                        onPress={() => chargeHistoryStore.loadMonths(listRequiredMonths(lastBarMonth))}
                    />
                </StatusMessage>
            ) : (
                <LoadingMessage text={translate("History_Loading")} />
            )
        }

        if (months.length === 0) {
            return (
                <StatusMessage icon={faClockRotateLeft} title={translate("History_EmptyTitle")} text={translate("History_EmptyText")}>
                    <PillButton title={translate("ChargeForm_AddTitle")} variant="outlined" onPress={() => navigation.navigate("ChargeAdd")} />
                </StatusMessage>
            )
        }

        const barMonths = listMonthsUntil(lastBarMonth, BAR_COUNT)
        const month = chosenMonth ?? barMonths.filter((barMonth) => months.includes(barMonth)).at(-1) ?? lastBarMonth
        const charges = chargeHistoryStore.getCharges(month) ?? []
        const previousCharges = chargeHistoryStore.getCharges(shiftMonth(month, -1)) ?? []
        const summary = summarizeMonth(charges, previousCharges, profileStore.capacityKwh)
        const hasEarlierMonths = months.some((other) => other <= shiftMonth(lastBarMonth, -BAR_COUNT))

        return (
            <>
                <MonthCard month={month} summary={summary} />
                {profileStore.capacityKwh === null && (
                    <Notice
                        text={translate("History_NoCapacity")}
                        action={{ title: translate("History_EnterCapacity"), onPress: () => navigation.navigate("BatteryCapacity") }}
                    />
                )}
                {profileStore.capacityKwh !== null && summary.unpricedCount > 0 && (
                    <LinkRow
                        icon={faLocationDot}
                        title={translate("Places_AddPrices")}
                        hint={translate("Places_AddPricesHint")}
                        onPress={() => navigation.navigate("SavedLocations")}
                    />
                )}
                <MonthBars
                    months={barMonths}
                    selectedMonth={month}
                    onSelect={setChosenMonth}
                    onShowEarlier={hasEarlierMonths ? () => shiftBars(-BAR_COUNT) : undefined}
                    onShowLater={lastBarMonth < currentMonth ? () => shiftBars(BAR_COUNT) : undefined}
                />
                {[...charges].reverse().map((charge) => (
                    <ChargeRow key={charge.id} charge={charge} onPress={() => navigation.navigate("ChargeHistoryEntry", { id: charge.id, month })} />
                ))}
            </>
        )
    }

    return (
        <ScrollScreen placement="stack">
            <CarNameCaption />
            <UnreadableDataNotice />
            {renderContent()}
        </ScrollScreen>
    )
}

export default observer(ChargeHistory)
