import AppText from "components/AppText"
import Footnote from "components/Footnote"
import Notice from "components/Notice"
import RadioRow from "components/RadioRow"
import ScrollScreen from "components/ScrollScreen"
import { ReactElement, useEffect, useState } from "react"
import { StatusBar, StyleSheet } from "react-native"
import { SafeAreaProvider } from "react-native-safe-area-context"
import { WidgetConfigurationProps } from "services/widgets/WidgetConfigurationProps"
import { WidgetData } from "services/widgets/WidgetRenderer"
import { translate } from "utils/i18n"
import { colors } from "utils/theme"

const styles = StyleSheet.create({ background: { backgroundColor: colors.background } })

/** Chooses an Android widget's car. It is a second React root, outside the lock, so it shows only the names that widgets show anyway. */
const WidgetConfiguration = ({ loadData, onChooseCar }: WidgetConfigurationProps): ReactElement => {
    const [data, setData] = useState<WidgetData | null>(null)
    const [hasSaveFailed, setHasSaveFailed] = useState(false)
    const cars = data?.snapshot?.cars ?? []

    useEffect(() => {
        loadData().then(setData)
    }, [loadData])

    const chooseCar = (carId: string | null): Promise<void> => onChooseCar(carId).catch(() => setHasSaveFailed(true))

    return (
        <SafeAreaProvider style={styles.background}>
            <StatusBar barStyle="light-content" />
            <ScrollScreen placement="fullScreen">
                <AppText role="heading" variant="title">
                    {translate("WidgetCar_Title")}
                </AppText>
                {hasSaveFailed && <Notice text={translate("WidgetCar_SaveFailed")} />}
                <RadioRow
                    title={translate("WidgetCar_Selected")}
                    hint={translate("WidgetCar_SelectedHint")}
                    isSelected={data?.carId === null}
                    onPress={() => chooseCar(null)}
                />
                {cars.map(({ carId, nickname }) => (
                    <RadioRow key={carId} title={nickname} isSelected={data?.carId === carId} onPress={() => chooseCar(carId)} />
                ))}
                {data && cars.length === 0 && <Footnote text={data.snapshot?.missingCarMessage ?? translate("Snapshot_OpenApp")} />}
            </ScrollScreen>
        </SafeAreaProvider>
    )
}

export default WidgetConfiguration
