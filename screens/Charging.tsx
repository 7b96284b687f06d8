import { faClock } from "@fortawesome/free-solid-svg-icons/faClock"
import { faGaugeHigh } from "@fortawesome/free-solid-svg-icons/faGaugeHigh"
import { faSliders } from "@fortawesome/free-solid-svg-icons/faSliders"
import { useNavigation } from "@react-navigation/native"
import CarScreen from "components/car/CarScreen"
import ActiveChargeChart from "components/charging/ActiveChargeChart"
import ChargeSettingRow from "components/charging/ChargeSettingRow"
import ChargingCard from "components/charging/ChargingCard"
import PowerTiles from "components/charging/PowerTiles"
import ReminderSwitch from "components/charging/ReminderSwitch"
import ScheduleOverrideRow from "components/charging/ScheduleOverrideRow"
import ChargeHistoryRow from "components/history/ChargeHistoryRow"
import Notice from "components/Notice"
import SectionHeading from "components/SectionHeading"
import Tile from "components/Tile"
import TileGrid from "components/TileGrid"
import { useSelectedCar } from "hooks/useStore"
import { observer } from "mobx-react"
import { StateGroup } from "models/carState"
import { isPluggedIn } from "models/carStatus"
import { ReactElement } from "react"
import { StackNavigation } from "screens/routes"
import { formatPercent } from "utils/formatMeasurement"
import { translate } from "utils/i18n"

const DISPLAYED_GROUPS: StateGroup[] = ["battery", "chargeLimit", "chargeSchedule", "currentLimit"]

const Charging = (): ReactElement => {
    const navigation = useNavigation<StackNavigation>()
    const { currentMotion } = useSelectedCar().freshnessStore

    return (
        <CarScreen groups={DISPLAYED_GROUPS}>
            {(state) => (
                <>
                    <ChargingCard state={state} />
                    {state.chargeState === "fault" && <Notice text={translate("Charging_FaultText")} />}
                    {state.isScheduleTooShort && isPluggedIn(state) && <Notice text={translate("Charging_ScheduleTooShort")} />}
                    {currentMotion === "charging" && (
                        <TileGrid>
                            <PowerTiles state={state} />
                            <Tile label={translate("Charging_Limit")} value={formatPercent(state.targetPct)} />
                        </TileGrid>
                    )}
                    <ScheduleOverrideRow />
                    <ActiveChargeChart state={state} />
                    <ReminderSwitch />
                    <ChargeHistoryRow onPress={() => navigation.navigate("ChargeHistory")} />
                    <SectionHeading title={translate("Charging_Settings")} />
                    <ChargeSettingRow
                        state={state}
                        type="setChargeSchedule"
                        icon={faClock}
                        title={translate("Schedule_Title")}
                        onPress={() => navigation.navigate("ChargeSchedule")}
                    />
                    <ChargeSettingRow
                        state={state}
                        type="setChargeLimit"
                        icon={faSliders}
                        title={translate("ChargeLimit_Title")}
                        onPress={() => navigation.navigate("ChargeLimit")}
                    />
                    <ChargeSettingRow
                        state={state}
                        type="setCurrentLimit"
                        icon={faGaugeHigh}
                        title={translate("CurrentLimit_Title")}
                        onPress={() => navigation.navigate("CurrentLimit")}
                    />
                </>
            )}
        </CarScreen>
    )
}

export default observer(Charging)
