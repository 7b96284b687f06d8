// Regenerates the native icons. Needs rsvg-convert, ffmpeg with libx264, fontconfig and the Inter font.
import { mkdirSync, writeFileSync } from "node:fs"
import { dirname } from "node:path"
import { renderAndroidIcons } from "scripts/artwork/androidIcons"
import { renderAppleIcons } from "scripts/artwork/appleIcons"
import { findMissingRequirements } from "scripts/artwork/programs"

const missingRequirements = findMissingRequirements()
if (missingRequirements.length > 0) {
    console.error(`Cannot generate the artwork. Install ${missingRequirements.join(", ")}.`)
    process.exit(1)
}

for (const [filePath, content] of Object.entries({ ...renderAppleIcons(), ...renderAndroidIcons() })) {
    mkdirSync(dirname(filePath), { recursive: true })
    writeFileSync(filePath, content)
    console.log(`Wrote ${filePath}`)
}
