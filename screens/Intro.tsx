import { faCarSide } from "@fortawesome/free-solid-svg-icons/faCarSide"
import PillButton from "components/PillButton"
import ScrollScreen from "components/ScrollScreen"
import StatusMessage from "components/StatusMessage"
import { useNativeViews } from "hooks/useNativeViews"
import { useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement, useState } from "react"
import { StyleSheet, View } from "react-native"
import { translate } from "utils/i18n"
import { spacing } from "utils/theme"

const styles = StyleSheet.create({
    video: { flex: 1, minHeight: 200 },
    buttons: { flexDirection: "row", gap: spacing.md },
    button: { flex: 1 }
})

interface IntroProps {
    onClose: () => void
}

const Intro = ({ onClose }: IntroProps): ReactElement => {
    const { VideoView } = useNativeViews()
    const { isForeground } = useStore().deviceStore
    const [playback, setPlayback] = useState<"playing" | "ended" | "failed">("playing")

    return (
        <ScrollScreen placement="fullScreen">
            {playback === "failed" ? (
                <StatusMessage icon={faCarSide} title={translate("Intro_Title")} text={translate("Intro_Summary")} />
            ) : (
                <View accessible role="img" aria-label={translate("Intro_Summary")} style={styles.video}>
                    <VideoView
                        isPaused={!isForeground || playback === "ended"}
                        onEnd={() => setPlayback("ended")}
                        onError={() => setPlayback("failed")}
                    />
                </View>
            )}
            <View style={styles.buttons}>
                {playback === "playing" && (
                    <View style={styles.button}>
                        <PillButton title={translate("Button_Skip")} variant="outlined" onPress={onClose} />
                    </View>
                )}
                <View style={styles.button}>
                    <PillButton title={translate("Button_Done")} onPress={onClose} />
                </View>
            </View>
        </ScrollScreen>
    )
}

export default observer(Intro)
