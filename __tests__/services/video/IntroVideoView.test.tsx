import { render, screen } from "@testing-library/react-native"
import { Image } from "react-native"
import IntroVideoView from "services/video/IntroVideoView"

jest.mock("react-native-video", () => "Video")
jest.spyOn(Image, "resolveAssetSource").mockImplementation(({ testUri }) => ({ uri: testUri }))

const renderVideo = () => {
    render(<IntroVideoView isPaused={false} onEnd={jest.fn()} onError={jest.fn()} />)

    return screen.UNSAFE_getByType("Video").props
}

test("plays the bundled intro", () => {
    expect(renderVideo().source.uri).toMatch(/assets\/intro\.mp4$/)
})

test("does not interrupt other audio", () => {
    expect(renderVideo()).toMatchObject({ disableFocus: true, ignoreSilentSwitch: "obey", mixWithOthers: "mix" })
})
