// Regenerates the native icons, the map pins and the intro video. Needs rsvg-convert, ffmpeg with libx264, fontconfig and the Inter font.
import { mkdirSync, writeFileSync } from "node:fs"
import { dirname } from "node:path"
import { renderAndroidIcons } from "scripts/artwork/androidIcons"
import { renderAppleIcons } from "scripts/artwork/appleIcons"
import { writeIntroVideo } from "scripts/artwork/intro/writeIntroVideo"
import { renderMapPins } from "scripts/artwork/mapPins"
import { findMissingRequirements } from "scripts/artwork/programs"

const INTRO_VIDEO_FILE = "assets/intro.mp4"

const missingRequirements = findMissingRequirements()
if (missingRequirements.length > 0) {
    console.error(`Cannot generate the artwork. Install ${missingRequirements.join(", ")}.`)
    process.exit(1)
}

for (const [filePath, content] of Object.entries({ ...renderAppleIcons(), ...renderAndroidIcons(), ...renderMapPins() })) {
    mkdirSync(dirname(filePath), { recursive: true })
    writeFileSync(filePath, content)
    console.log(`Wrote ${filePath}`)
}

writeIntroVideo(INTRO_VIDEO_FILE)
console.log(`Wrote ${INTRO_VIDEO_FILE}`)
