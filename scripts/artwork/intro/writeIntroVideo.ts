import { execFileSync } from "node:child_process"
import { fadeOut, type Scene, slideIn } from "scripts/artwork/intro/animation"
import { chargeScene } from "scripts/artwork/intro/chargeScene"
import { climateScene } from "scripts/artwork/intro/climateScene"
import { FRAME_HEIGHT, FRAME_WIDTH } from "scripts/artwork/intro/elements"
import { holdScene } from "scripts/artwork/intro/holdScene"
import { mapScene } from "scripts/artwork/intro/mapScene"
import { reminderScene } from "scripts/artwork/intro/reminderScene"
import { titleScene } from "scripts/artwork/intro/titleScene"
import { createSvg } from "scripts/artwork/mark"
import { convertSvgToPng } from "scripts/artwork/programs"
import { colors } from "utils/theme"

const FRAME_RATE = 30
const SCENES = [chargeScene, reminderScene, climateScene, mapScene, holdScene, titleScene]

const FFMPEG_OPTIONS = [
    "-y -loglevel error",
    `-f image2pipe -framerate ${FRAME_RATE} -i -`,
    // The conversion matrix and the tags must agree, or players shift the edges away from the app's background colour.
    "-vf scale=out_color_matrix=bt709:out_range=tv:flags=accurate_rnd,format=yuv420p,setparams=colorspace=bt709:color_primaries=bt709:color_trc=bt709",
    "-c:v libx264 -preset slow -crf 18 -profile:v high -level 3.1",
    "-movflags +faststart"
].flatMap((options) => options.split(" "))

const renderFrame = (scene: Scene, timeS: number): Buffer => {
    const background = `<rect width="100%" height="100%" fill="${colors.background}"/>`
    const content = slideIn(timeS, 0, scene.draw(timeS))
    // The player keeps the last frame on screen, so the last scene does not fade.
    const foreground = scene === SCENES.at(-1) ? content : fadeOut(timeS, scene.durationS, content)
    return convertSvgToPng(createSvg(FRAME_WIDTH, FRAME_HEIGHT, background + foreground))
}

const renderScene = (scene: Scene): Buffer[] =>
    Array.from({ length: Math.round(scene.durationS * FRAME_RATE) }, (_, frameIndex) => renderFrame(scene, frameIndex / FRAME_RATE))

export const writeIntroVideo = (filePath: string): void => {
    execFileSync("ffmpeg", [...FFMPEG_OPTIONS, filePath], { input: Buffer.concat(SCENES.flatMap(renderScene)) })
}
