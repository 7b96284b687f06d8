import { faCar } from "@fortawesome/free-solid-svg-icons/faCar"
import { faMagnifyingGlass } from "@fortawesome/free-solid-svg-icons/faMagnifyingGlass"
import CarLocationActions from "components/location/CarLocationActions"
import { CarLocationProps } from "components/location/CarLocationProps"
import CarPanel from "components/location/CarPanel"
import { getListTitle } from "components/location/describeSearch"
import { getStationName } from "components/location/describeStation"
import LocateButton from "components/location/LocateButton"
import MapPanel from "components/location/MapPanel"
import NavigateButton from "components/location/NavigateButton"
import StationDetails from "components/location/StationDetails"
import StationFilterRow from "components/location/StationFilterRow"
import StationList from "components/location/StationList"
import StationNotice from "components/location/StationNotice"
import ModalSheet from "components/ModalSheet"
import PillButton from "components/PillButton"
import { useMapArea } from "hooks/useMapArea"
import { useNearbyStations } from "hooks/useNearbyStations"
import { useSelectedCar } from "hooks/useStore"
import { useUserPosition } from "hooks/useUserPosition"
import { observer } from "mobx-react"
import { ComponentType, ReactElement, ReactNode, useState } from "react"
import { StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { MapViewProps } from "services/map/MapViewProps"
import { translate } from "utils/i18n"
import { spacing } from "utils/theme"

const styles = StyleSheet.create({
    container: { flex: 1, overflow: "hidden" },
    overlay: { position: "absolute", top: 0, bottom: 0, pointerEvents: "box-none" },
    top: { gap: spacing.sm, paddingHorizontal: spacing.lg, pointerEvents: "box-none" },
    middle: { flexGrow: 1, alignItems: "center", paddingHorizontal: spacing.lg, paddingVertical: spacing.md, pointerEvents: "box-none" },
    locate: { marginTop: "auto", alignSelf: "flex-end" },
    bottom: { flexShrink: 1, pointerEvents: "box-none" }
})

type Selection = { kind: "car" | "list" } | { kind: "station"; stationId: string } | null

interface CarMapProps extends CarLocationProps {
    MapView: ComponentType<MapViewProps>
    /** Whether `children` include Navigate to car. */
    hasToolbar?: boolean
    /** The header or toolbar that floats at the top. */
    children: ReactNode
}

/** The full-bleed map with the car, the owner and the stations, under floating controls. */
const CarMap = ({ MapView, hasToolbar = false, children, ...locationProps }: CarMapProps): ReactElement => {
    const { car, carPosition } = locationProps
    const { stationStore } = useSelectedCar()
    const insets = useSafeAreaInsets()
    const userPosition = useUserPosition()
    const { mapRef, canSearchArea, handleMove, searchArea, panTo, showCar } = useMapArea(carPosition)
    const [selection, setSelection] = useState<Selection>(null)
    const [topHeight, setTopHeight] = useState(0)
    const [panelHeight, setPanelHeight] = useState(0)
    const station = selection?.kind === "station" ? stationStore.findStation(selection.stationId) : null
    const isCarPanelShown = station === null && selection?.kind !== "car"

    useNearbyStations(carPosition)

    const clearSelection = (): void => setSelection(null)
    const selectCar = (): void => setSelection({ kind: "car" })

    const selectStation = (stationId: string): void => {
        const position = stationStore.findStation(stationId)

        if (position) {
            setSelection({ kind: "station", stationId })
            panTo(position)
        }
    }

    return (
        <View style={styles.container}>
            <MapView
                ref={mapRef}
                carPosition={carPosition}
                userPosition={userPosition}
                stations={stationStore.stations}
                selectedStation={station}
                contentInsets={{ ...insets, top: topHeight, bottom: panelHeight }}
                onMove={handleMove}
                onCarPress={selectCar}
                onStationPress={selectStation}
                onBackgroundPress={clearSelection}
            />
            <View style={[styles.overlay, { left: insets.left, right: insets.right }]}>
                <View
                    style={[styles.top, { paddingTop: insets.top + spacing.sm }]}
                    onLayout={({ nativeEvent }) => setTopHeight(nativeEvent.layout.height)}
                >
                    {children}
                    {isCarPanelShown && <StationFilterRow />}
                    <StationNotice />
                </View>
                <View style={styles.middle}>
                    {isCarPanelShown && (
                        <>
                            {canSearchArea && <PillButton icon={faMagnifyingGlass} title={translate("Station_SearchArea")} onPress={searchArea} />}
                            {!canSearchArea && stationStore.hasArea && (
                                <PillButton variant="floating" icon={faCar} title={translate("Station_BackToCar")} onPress={() => showCar()} />
                            )}
                            <View style={styles.locate}>
                                <LocateButton label={translate("Location_Locate")} onPress={showCar} onLocate={showCar} />
                            </View>
                        </>
                    )}
                </View>
                <View style={styles.bottom} onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}>
                    {isCarPanelShown && (
                        <CarPanel
                            {...locationProps}
                            hasNavigateButton={!hasToolbar}
                            onCarPress={selectCar}
                            onStationsPress={() => setSelection({ kind: "list" })}
                        />
                    )}
                    {station && (
                        <MapPanel title={getStationName(station)} footer={<NavigateButton station={station} />} onClose={clearSelection}>
                            <StationDetails station={station} />
                        </MapPanel>
                    )}
                    {selection?.kind === "car" && (
                        <MapPanel title={car.nickname} onClose={clearSelection}>
                            <CarLocationActions {...locationProps} />
                        </MapPanel>
                    )}
                </View>
            </View>
            {selection?.kind === "list" && (
                <ModalSheet title={getListTitle(stationStore)} onClose={clearSelection}>
                    <StationList onStationPress={selectStation} />
                </ModalSheet>
            )}
        </View>
    )
}

export default observer(CarMap)
