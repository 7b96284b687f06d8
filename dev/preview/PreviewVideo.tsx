import { createElement, ReactElement } from "react"
import { VideoViewProps } from "services/video/VideoViewProps"

const PreviewVideo = ({ onEnd, onError }: VideoViewProps): ReactElement =>
    createElement("video", {
        src: "/assets/assets/intro.mp4",
        autoPlay: true,
        muted: true,
        style: { position: "absolute", width: "100%", height: "100%" },
        onEnded: onEnd,
        onError
    })

export default PreviewVideo
