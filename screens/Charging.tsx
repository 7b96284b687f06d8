import { faSliders } from "@fortawesome/free-solid-svg-icons/faSliders"
import { useNavigation } from "@react-navigation/native"
import CarScreen from "components/car/CarScreen"
import ActiveChargeChart from "components/charging/ActiveChargeChart"
import ChargingCard from "components/charging/ChargingCard"
import PowerTiles from "components/charging/PowerTiles"
import ReminderSwitch from "components/charging/ReminderSwitch"
import ChargeHistoryRow from "components/history/ChargeHistoryRow"
import LinkRow from "components/LinkRow"
import Notice from "components/Notice"
import Tile from "components/Tile"
import TileGrid from "components/TileGrid"
import { StateGroup } from "models/carState"
import { ReactElement } from "react"
import { StackNavigation } from "screens/routes"
import { formatPercent } from "utils/formatMeasurement"
import { translate } from "utils/i18n"

const DISPLAYED_GROUPS: StateGroup[] = ["battery", "chargeLimit"]

const Charging = (): ReactElement => {
    const navigation = useNavigation<StackNavigation>()

    return (
        <CarScreen groups={DISPLAYED_GROUPS}>
            {(state) => (
                <>
                    <ChargingCard state={state} />
                    {state.chargeState === "fault" && <Notice text={translate("Charging_FaultText")} />}
                    <TileGrid>
                        <PowerTiles state={state} />
                        <Tile label={translate("Charging_Limit")} value={formatPercent(state.targetPct)} />
                    </TileGrid>
                    <ActiveChargeChart state={state} />
                    <ReminderSwitch />
                    <LinkRow
                        icon={faSliders}
                        title={translate("ChargeLimit_Title")}
                        hint={formatPercent(state.targetPct)}
                        onPress={() => navigation.navigate("ChargeLimit")}
                    />
                    <ChargeHistoryRow onPress={() => navigation.navigate("ChargeHistory")} />
                </>
            )}
        </CarScreen>
    )
}

export default Charging
