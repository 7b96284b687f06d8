import { execFileSync, spawnSync } from "node:child_process"

const REQUIRED_PROGRAMS = [
    { name: "rsvg-convert", versionOption: "--version" },
    { name: "ffmpeg", versionOption: "-version" },
    { name: "fc-list", versionOption: "--version" }
]

export const FONT_FAMILY = "Inter"

export const findMissingRequirements = (): string[] => {
    const missingPrograms = REQUIRED_PROGRAMS.filter(({ name, versionOption }) => spawnSync(name, [versionOption]).error).map(({ name }) => name)
    if (missingPrograms.length > 0) {
        return missingPrograms
    }
    // rsvg-convert would silently substitute another font.
    const isFontInstalled = spawnSync("fc-list", ["--quiet", FONT_FAMILY]).status === 0
    return isFontInstalled ? [] : [`the ${FONT_FAMILY} font`]
}

export const convertSvgToPng = (svg: string): Buffer => execFileSync("rsvg-convert", { input: svg, maxBuffer: Infinity })
