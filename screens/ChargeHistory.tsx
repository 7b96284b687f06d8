import { faClockRotateLeft } from "@fortawesome/free-solid-svg-icons/faClockRotateLeft"
import { faTriangleExclamation } from "@fortawesome/free-solid-svg-icons/faTriangleExclamation"
import ChargeSessionRow from "components/charging/ChargeSessionRow"
import ConfirmButton from "components/ConfirmButton"
import Footnote from "components/Footnote"
import LoadingMessage from "components/LoadingMessage"
import PillButton from "components/PillButton"
import { screenStyles } from "components/ScrollScreen"
import StatusMessage from "components/StatusMessage"
import { useSelectedCar } from "hooks/useStore"
import { observer } from "mobx-react"
import { getFirstSample } from "models/chargeSession"
import { ReactElement, useEffect } from "react"
import { FlatList, StyleSheet, View } from "react-native"
import { SafeAreaView } from "react-native-safe-area-context"
import { StackScreenProps } from "screens/routes"
import { MAX_SESSION_COUNT } from "services/storage/ChargeArchive"
import { translate } from "utils/i18n"

const styles = StyleSheet.create({ footer: { flexGrow: 0 } })

const ChargeHistory = ({ navigation }: StackScreenProps<"ChargeHistory">): ReactElement => {
    const { chargeHistoryStore } = useSelectedCar()
    const { sessions, hasLoadFailed } = chargeHistoryStore
    const hasSessions = sessions !== null && sessions.length > 0

    useEffect(() => {
        chargeHistoryStore.loadHistory()
    }, [chargeHistoryStore])

    const renderEmptyState = (): ReactElement => {
        if (hasLoadFailed) {
            return (
                <StatusMessage icon={faTriangleExclamation} title={translate("History_FailedTitle")}>
                    <PillButton title={translate("Button_TryAgain")} onPress={() => chargeHistoryStore.loadHistory()} />
                </StatusMessage>
            )
        }

        return sessions === null ? (
            <LoadingMessage text={translate("History_Loading")} />
        ) : (
            <StatusMessage icon={faClockRotateLeft} title={translate("History_EmptyTitle")} text={translate("History_EmptyText")} />
        )
    }

    const clearButton = (
        <ConfirmButton
            title={translate("History_Clear")}
            question={translate("History_ClearTitle")}
            consequence={translate("History_ClearText")}
            onConfirm={() => chargeHistoryStore.clearHistory()}
        />
    )

    return (
        <SafeAreaView edges={["right", "bottom", "left"]} style={screenStyles.screen}>
            <FlatList
                data={sessions}
                keyExtractor={(session) => String(getFirstSample(session).time)}
                renderItem={({ item: session }) => (
                    <ChargeSessionRow session={session} onPress={() => navigation.navigate("ChargeHistoryEntry", { session })} />
                )}
                contentContainerStyle={screenStyles.content}
                ListEmptyComponent={renderEmptyState()}
                ListHeaderComponent={hasSessions ? <Footnote text={translate("History_Scope", { sessionCount: MAX_SESSION_COUNT })} /> : null}
            />
            {hasSessions && <View style={[screenStyles.content, styles.footer]}>{clearButton}</View>}
        </SafeAreaView>
    )
}

export default observer(ChargeHistory)
