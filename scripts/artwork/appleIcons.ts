import { createSvg, drawAppIcon } from "scripts/artwork/mark"
import { convertSvgToPng } from "scripts/artwork/programs"

const APP_ICON_SIZE_PX = 1024
const SPLASH_LOGO_SIZE_PT = 120

const renderSplashLogo = (scale: number): Buffer => {
    const size = SPLASH_LOGO_SIZE_PT * scale
    return convertSvgToPng(createSvg(size, size, drawAppIcon(size, size / 2)))
}

/** Returns each PNG by its path. The Contents.json files beside them are not generated. */
export const renderAppleIcons = (): Record<string, Buffer> => {
    // The App Store rejects an icon with an alpha channel; rsvg-convert writes none for an opaque image.
    const appIcon = convertSvgToPng(createSvg(APP_ICON_SIZE_PX, APP_ICON_SIZE_PX, drawAppIcon(APP_ICON_SIZE_PX, 0)))
    return {
        "ios/Ursa/Images.xcassets/AppIcon.appiconset/AppIcon.png": appIcon,
        "ios/UrsaWatch/Assets.xcassets/AppIcon.appiconset/AppIcon.png": appIcon,
        "ios/Ursa/Images.xcassets/SplashLogo.imageset/SplashLogo.png": renderSplashLogo(1),
        "ios/Ursa/Images.xcassets/SplashLogo.imageset/SplashLogo@2x.png": renderSplashLogo(2),
        "ios/Ursa/Images.xcassets/SplashLogo.imageset/SplashLogo@3x.png": renderSplashLogo(3)
    }
}
