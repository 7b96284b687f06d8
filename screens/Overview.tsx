import { useNavigation } from "@react-navigation/native"
import CarScreen from "components/car/CarScreen"
import ClimateRow from "components/climate/ClimateRow"
import CarHealthRow from "components/health/CarHealthRow"
import DashboardMap from "components/location/DashboardMap"
import AttentionNotice from "components/overview/AttentionNotice"
import BackgroundRefreshNotice from "components/overview/BackgroundRefreshNotice"
import BatteryCard from "components/overview/BatteryCard"
import DashboardControls from "components/overview/DashboardControls"
import HorizontalSwipeArea from "components/overview/HorizontalSwipeArea"
import PhoneControls from "components/overview/PhoneControls"
import ReminderPermissionNotice from "components/overview/ReminderPermissionNotice"
import TyrePanel from "components/overview/TyrePanel"
import { StateGroup } from "models/carState"
import { ExpandedLayoutContext } from "providers/LayoutProvider"
import { ReactElement, useContext, useState } from "react"
import { StyleSheet, View } from "react-native"
import { StackNavigation } from "screens/routes"

const styles = StyleSheet.create({ dashboard: { flex: 1, flexDirection: "row" } })

const DISPLAYED_GROUPS: StateGroup[] = ["battery", "chargeLimit", "exterior", "climate", "health", "odometer", "availability"]

/** The first tab. In an expanded window it becomes the combined dashboard, with the map beside it and sliders for its actions. */
const Overview = (): ReactElement => {
    const navigation = useNavigation<StackNavigation>()
    const isDashboard = useContext(ExpandedLayoutContext)
    const [isTyrePanelOpen, setIsTyrePanelOpen] = useState(false)
    const Controls = isDashboard ? DashboardControls : PhoneControls

    const carScreen = (
        <CarScreen groups={DISPLAYED_GROUPS} placement={isDashboard ? "rightPane" : "tab"}>
            {(state) => (
                <>
                    <BackgroundRefreshNotice />
                    <BatteryCard state={state} />
                    <AttentionNotice state={state} />
                    <ReminderPermissionNotice />
                    {isTyrePanelOpen ? (
                        <TyrePanel state={state} onClose={() => setIsTyrePanelOpen(false)} />
                    ) : (
                        <>
                            <Controls state={state} onOpenTyres={() => setIsTyrePanelOpen(true)} />
                            <ClimateRow />
                            <CarHealthRow state={state} onPress={() => navigation.navigate("CarHealth")} />
                        </>
                    )}
                </>
            )}
        </CarScreen>
    )

    if (isDashboard) {
        return (
            <View style={styles.dashboard}>
                <DashboardMap />
                {carScreen}
            </View>
        )
    }

    return <HorizontalSwipeArea onSwipe={(direction) => setIsTyrePanelOpen(direction === "left")}>{carScreen}</HorizontalSwipeArea>
}

export default Overview
