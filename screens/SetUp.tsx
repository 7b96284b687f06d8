import { faBell } from "@fortawesome/free-solid-svg-icons/faBell"
import PillButton from "components/PillButton"
import { screenStyles } from "components/ScrollScreen"
import ReminderExample from "components/setUp/ReminderExample"
import RequirementList from "components/setUp/RequirementList"
import StatusMessage from "components/StatusMessage"
import { useAccountStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement } from "react"
import { Modal, ScrollView, StyleSheet, View } from "react-native"
import { SafeAreaProvider, SafeAreaView } from "react-native-safe-area-context"
import { translate } from "utils/i18n"
import { colors, spacing } from "utils/theme"

const styles = StyleSheet.create({
    background: { backgroundColor: colors.background },
    requirements: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.lg },
    buttons: { flexGrow: 0 }
})

/** Covers Overview once, after the first sign-in. A modal is a native window of its own, so it needs its own safe-area provider. */
const SetUp = (): ReactElement => {
    const { appLockStore, setUpStore } = useAccountStore()

    return (
        <Modal
            visible={setUpStore.isOpen && !appLockStore.isLocked}
            transparent
            animationType="slide"
            supportedOrientations={["portrait", "landscape"]}
            onRequestClose={() => setUpStore.finishSetUp()}
        >
            <SafeAreaProvider style={styles.background}>
                <SafeAreaView style={screenStyles.screen}>
                    <ScrollView contentContainerStyle={screenStyles.content}>
                        <StatusMessage icon={faBell} title={translate("SetUp_Title")} text={translate("SetUp_Text")} />
                        <ReminderExample />
                        <View style={styles.requirements}>
                            <RequirementList />
                        </View>
                    </ScrollView>
                    <View style={[screenStyles.content, styles.buttons]}>
                        <PillButton title={translate("SetUp_Continue")} onPress={() => setUpStore.requestPermissions()} />
                        <PillButton title={translate("Button_NotNow")} variant="outlined" onPress={() => setUpStore.finishSetUp()} />
                    </View>
                </SafeAreaView>
            </SafeAreaProvider>
        </Modal>
    )
}

export default observer(SetUp)
