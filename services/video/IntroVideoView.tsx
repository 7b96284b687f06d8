import introVideo from "assets/intro.mp4"
import { ReactElement } from "react"
import { Image, StyleSheet } from "react-native"
import Video from "react-native-video"
import { VideoViewProps } from "services/video/VideoViewProps"

const IntroVideoView = ({ isPaused, onEnd, onError }: VideoViewProps): ReactElement => (
    <Video
        source={{ uri: Image.resolveAssetSource(introVideo).uri }}
        paused={isPaused}
        resizeMode="contain"
        // These three leave the owner's music playing and respect the silent switch.
        disableFocus
        ignoreSilentSwitch="obey"
        mixWithOthers="mix"
        onEnd={onEnd}
        onError={onError}
        style={StyleSheet.absoluteFill}
    />
)

export default IntroVideoView
