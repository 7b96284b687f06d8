import { faChargingStation } from "@fortawesome/free-solid-svg-icons/faChargingStation"
import { faLocationCrosshairs } from "@fortawesome/free-solid-svg-icons/faLocationCrosshairs"
import CarLocationActions from "components/location/CarLocationActions"
import { CarLocationProps } from "components/location/CarLocationProps"
import CarPin from "components/location/CarPin"
import MapPanel from "components/location/MapPanel"
import StationList from "components/location/StationList"
import StationNotice from "components/location/StationNotice"
import StationPanel from "components/location/StationPanel"
import ModalSheet from "components/ModalSheet"
import SymbolButton from "components/SymbolButton"
import { useNearbyStations } from "hooks/useNearbyStations"
import { useAccountStore, useSelectedCar } from "hooks/useStore"
import { useUserPosition } from "hooks/useUserPosition"
import { observer } from "mobx-react"
import { ComponentType, ReactElement, ReactNode, useRef, useState } from "react"
import { StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { MapViewHandle, MapViewProps } from "services/map/MapViewProps"
import { translate } from "utils/i18n"
import { spacing } from "utils/theme"

const styles = StyleSheet.create({
    container: { flex: 1, overflow: "hidden" },
    overlay: { position: "absolute", top: 0, bottom: 0, pointerEvents: "box-none" },
    top: { gap: spacing.sm, paddingHorizontal: spacing.lg, pointerEvents: "box-none" },
    buttons: { flexGrow: 1, alignItems: "flex-end", justifyContent: "flex-end", gap: spacing.sm, padding: spacing.lg, pointerEvents: "box-none" },
    bottom: { flexShrink: 1, pointerEvents: "box-none" }
})

interface CarMapProps extends CarLocationProps {
    MapView: ComponentType<MapViewProps>
    /** The header or toolbar that floats at the top. */
    children: ReactNode
}

/** The full-bleed map with the car, the owner and the stations, under floating controls. */
const CarMap = ({ MapView, children, ...locationProps }: CarMapProps): ReactElement => {
    const { car, carPosition } = locationProps
    const { locationStore } = useAccountStore()
    const { stationStore } = useSelectedCar()
    const { selectedStation } = stationStore
    const insets = useSafeAreaInsets()
    const userPosition = useUserPosition()
    const mapRef = useRef<MapViewHandle>(null)
    const [openMenu, setOpenMenu] = useState<"car" | "stationList" | null>(null)
    const [topHeight, setTopHeight] = useState(0)
    const [panelHeight, setPanelHeight] = useState(0)

    useNearbyStations(carPosition)

    const setSelection = (menu: typeof openMenu, stationId: string | null): void => {
        setOpenMenu(menu)
        stationStore.selectStation(stationId)
    }

    const clearSelection = (): void => setSelection(null, null)

    const showUserAndCar = async (): Promise<void> => {
        mapRef.current?.showPositions([carPosition])
        await locationStore.locateUser()

        if (locationStore.userPosition) {
            mapRef.current?.showPositions([carPosition, locationStore.userPosition])
        }
    }

    return (
        <View style={styles.container}>
            <MapView
                ref={mapRef}
                carPosition={carPosition}
                carPin={<CarPin onPress={() => setSelection("car", null)} />}
                userPosition={userPosition}
                stations={stationStore.stations}
                selectedStationId={selectedStation?.id ?? null}
                contentInsets={{ ...insets, top: topHeight, bottom: panelHeight }}
                onStationPress={(stationId) => setSelection(null, stationId)}
                onBackgroundPress={clearSelection}
            />
            <View style={[styles.overlay, { left: insets.left, right: insets.right }]}>
                <View
                    style={[styles.top, { paddingTop: insets.top + spacing.sm }]}
                    onLayout={({ nativeEvent }) => setTopHeight(nativeEvent.layout.height)}
                >
                    {children}
                    <StationNotice {...locationProps} />
                </View>
                <View style={styles.buttons}>
                    {openMenu === null && selectedStation === null && (
                        <SymbolButton
                            isFloating
                            icon={faChargingStation}
                            label={translate("Station_ListTitle")}
                            onPress={() => setOpenMenu("stationList")}
                        />
                    )}
                    <SymbolButton isFloating icon={faLocationCrosshairs} label={translate("Location_Locate")} onPress={showUserAndCar} />
                </View>
                <View style={styles.bottom} onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}>
                    {selectedStation && <StationPanel station={selectedStation} onClose={clearSelection} />}
                    {openMenu === "car" && (
                        <MapPanel title={car.nickname} onClose={clearSelection}>
                            <CarLocationActions {...locationProps} />
                        </MapPanel>
                    )}
                </View>
            </View>
            {openMenu === "stationList" && (
                <ModalSheet title={translate("Station_ListTitle")} onClose={clearSelection}>
                    <StationList {...locationProps} />
                </ModalSheet>
            )}
        </View>
    )
}

export default observer(CarMap)
