import { ServerError } from "server/ServerError"

const EXPIRED_ATTEMPT_PAGE_IDS = ["error", "info", "login-page-expired"]

// A page describes itself in `kcContext`, a JavaScript literal that is not valid JSON, so its values are extracted by pattern.
const PAGE_ID_PATTERN = /"?pageId"?\s*:\s*"([\w-]+)(?:\.ftl)?"/
const LOGIN_ACTION_PATTERN = /"?loginAction"?\s*:\s*"([^"]+)"/
const ERROR_MESSAGE_PATTERN = /"message"\s*:\s*\{(?:"(?:\\.|[^"\\])*"|[^"{}])*?"type"\s*:\s*"error"/

const getPageId = (html: string): string | undefined => html.match(PAGE_ID_PATTERN)?.[1]

/** Returns the URL that receives the password, or undefined when `html` is not the password form. */
export const findLoginAction = (html: string): string | undefined => {
    const escapedUrl = getPageId(html) === "login" ? html.match(LOGIN_ACTION_PATTERN)?.[1] : undefined

    return escapedUrl?.replaceAll("\\/", "/").replace(/&amp;|\\u0026/g, "&")
}

/** Classifies the page that the maker shows, instead of a redirect, after it receives the password. */
export const toLoginError = (html: string): ServerError => {
    const pageId = getPageId(html)

    if (pageId === "login" && ERROR_MESSAGE_PATTERN.test(html)) {
        return new ServerError("invalidCredentials", "The maker rejected the email or password")
    }

    if (pageId === undefined || pageId === "login" || EXPIRED_ATTEMPT_PAGE_IDS.includes(pageId)) {
        return new ServerError("makerUnavailable", `The sign-in ended on an unexpected page (pageId ${pageId})`)
    }

    return new ServerError("accountActionRequired", `The owner must complete the step "${pageId}" at polestar.com`)
}
