import { NativeModules } from "react-native"
import Config from "react-native-config"

const DEVELOPMENT_SERVER_PORT = 4000

// React Native's URL class accepts any string, so it cannot validate.
const HTTP_URL_PATTERN = /^https?:\/\/([a-z\d][\w.-]*|\[[\da-f:]+\])(:\d{1,5})?(\/[^\s?#]*)?$/

const getDevelopmentServerUrl = (): string => {
    const bundleUrl: string = NativeModules.SourceCode.getConstants().scriptURL
    const hostname = /^https?:\/\/(\[.+?\]|[^:/]+)/.exec(bundleUrl)?.[1]

    if (hostname === undefined) {
        throw new Error("BACKEND_URL is empty and the bundle was not loaded from Metro. Start Metro, or set BACKEND_URL in .env and rebuild.")
    }

    return `http://${hostname}:${DEVELOPMENT_SERVER_PORT}`
}

const normalizeUrl = (url: string): string =>
    url
        .trim()
        .replace(/\/+$/, "")
        .replace(/^https?:\/\/[^/]+/i, (origin) => origin.toLowerCase())

/** Returns the server's base URL, without a trailing slash. Throws if this build cannot use `BACKEND_URL`. */
export const getBackendUrl = (): string => {
    const url = normalizeUrl(Config.BACKEND_URL ?? "")

    if (__DEV__ && url === "") {
        return getDevelopmentServerUrl()
    }
    if (!HTTP_URL_PATTERN.test(url)) {
        throw new Error(`BACKEND_URL in .env must have the form https://host[:port][/path], but is "${url}".`)
    }
    if (!__DEV__ && !url.startsWith("https://")) {
        throw new Error(`BACKEND_URL in .env must use HTTPS in a release build, but is "${url}".`)
    }

    return url
}
