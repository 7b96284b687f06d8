import { Platform } from "react-native"

/** Declares tests in one platform's Jest project only, so that the other reports none as skipped. */
export const describeOnPlatform = (platform, declareTests) => {
    if (Platform.OS === platform) {
        describe(`on ${platform}`, declareTests)
    }
}
