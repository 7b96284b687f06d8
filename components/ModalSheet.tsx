import AppText from "components/AppText"
import PanelHeader from "components/PanelHeader"
import { useCloseOnLock } from "hooks/useCloseOnLock"
import { ReactElement, ReactNode, useEffect, useState } from "react"
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { colors, radii, sizes, spacing } from "utils/theme"

const styles = StyleSheet.create({
    overlay: { flex: 1, alignItems: "center", justifyContent: "flex-end", backgroundColor: colors.scrim },
    sheet: {
        width: "100%",
        maxWidth: sizes.maxContentWidth,
        maxHeight: "85%",
        paddingTop: spacing.md,
        borderTopLeftRadius: radii.panel,
        borderTopRightRadius: radii.panel,
        backgroundColor: colors.background
    },
    content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs }
})

interface ModalSheetProps {
    title: string
    text?: string
    /** For this long after opening, touches have no effect. */
    inputDelayMs?: number
    onClose: () => void
    children: ReactNode
}

/** A dialog at the bottom of the screen. It is open for as long as it is mounted. */
const ModalSheet = ({ title, text, inputDelayMs = 0, onClose, children }: ModalSheetProps): ReactElement => {
    const insets = useSafeAreaInsets()
    const [isAcceptingInput, setIsAcceptingInput] = useState(inputDelayMs === 0)

    useCloseOnLock(onClose)

    useEffect(() => {
        if (!isAcceptingInput) {
            const timer = setTimeout(() => setIsAcceptingInput(true), inputDelayMs)

            return () => clearTimeout(timer)
        }
    }, [inputDelayMs, isAcceptingInput])

    return (
        <Modal transparent animationType="fade" supportedOrientations={["portrait", "landscape"]} onRequestClose={onClose}>
            <View style={styles.overlay} pointerEvents={isAcceptingInput ? "auto" : "box-only"} onAccessibilityEscape={onClose}>
                <Pressable aria-hidden style={StyleSheet.absoluteFill} onPress={onClose} />
                <View style={styles.sheet}>
                    <PanelHeader title={title} onClose={onClose} />
                    <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
                        {text !== undefined && <AppText color="textSecondary">{text}</AppText>}
                        {children}
                    </ScrollView>
                </View>
            </View>
        </Modal>
    )
}

export default ModalSheet
