import { Credentials } from "models/auth"
import { fetchFromMaker } from "server/polestar/fetchFromMaker"
import { findLoginAction, toLoginError } from "server/polestar/identity/loginPage"
import { ServerError } from "server/ServerError"
import { CookieJar } from "tough-cookie"

const MAX_REDIRECT_COUNT = 10
const BODY_PRESERVING_STATUSES = [307, 308]
const REDIRECT_STATUSES = [301, 302, 303, ...BODY_PRESERVING_STATUSES]

/** Where a chain of redirects ends: on a page, or at the OAuth client's redirect URI, which is never requested and so has only a `url`. */
interface RedirectResult {
    url: URL
    html?: string
    status?: number
}

const getEndpoint = ({ protocol, host, pathname }: URL): string => `${protocol}//${host}${pathname || "/"}`

/** Does a browser's part of a sign-in. Use one instance per attempt: shared cookies would sign one owner in as another. */
export class LoginFlow {
    private readonly cookies = new CookieJar()

    constructor(private readonly trustedOrigins: string[]) {}

    /** Returns the callback URL. Without `credentials`, it relies on the cookies of an earlier authorization. */
    async fetchCallbackUrl(authorizationUrl: URL, signal: AbortSignal, credentials?: Credentials): Promise<URL> {
        const callbackEndpoint = getEndpoint(new URL(String(authorizationUrl.searchParams.get("redirect_uri"))))
        const form = await this.followRedirects(authorizationUrl, callbackEndpoint, signal)

        if (form.html === undefined) {
            return form.url
        }

        const loginAction = findLoginAction(form.html)

        if (loginAction === undefined || credentials === undefined) {
            throw new ServerError(
                "makerUnavailable",
                `The authorization request for client_id ${authorizationUrl.searchParams.get("client_id")} led to an unexpected page (HTTP ${form.status})`
            )
        }

        const body = new URLSearchParams({ username: credentials.email, password: credentials.password, credentialId: "" })
        const outcome = await this.followRedirects(new URL(loginAction, form.url), callbackEndpoint, signal, body)

        if (outcome.html !== undefined) {
            throw toLoginError(outcome.html)
        }

        return outcome.url
    }

    private async followRedirects(
        startUrl: URL,
        callbackEndpoint: string,
        signal: AbortSignal,
        startBody?: URLSearchParams
    ): Promise<RedirectResult> {
        let url = startUrl
        let body = startBody

        for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
            const response = await this.sendRequest(this.toTrustedUrl(url), signal, body)
            const location = response.headers.get("location")
            const html = await response.text()

            if (location === null || !REDIRECT_STATUSES.includes(response.status)) {
                return { url, html, status: response.status }
            }

            url = new URL(location, url)
            body = BODY_PRESERVING_STATUSES.includes(response.status) ? body : undefined

            // Continuing from this redirect would accept a contract on the owner's behalf.
            if (url.searchParams.has("uid") && !url.searchParams.has("code")) {
                throw new ServerError("accountActionRequired", "The owner must accept the maker's terms at polestar.com")
            }

            if (getEndpoint(url) === callbackEndpoint) {
                return { url }
            }
        }

        throw new ServerError("makerUnavailable", `The sign-in exceeded ${MAX_REDIRECT_COUNT} redirects`)
    }

    /** The maker's `Location` headers can name an HTTPS origin with `http://`. */
    private toTrustedUrl(url: URL): URL {
        const trustedUrl = [url, new URL(url.href.replace(/^http:/, "https:"))].find(({ origin }) => this.trustedOrigins.includes(origin))

        if (trustedUrl === undefined) {
            throw new ServerError("makerUnavailable", `The sign-in led to ${url.origin}, which is neither POLESTAR_ISSUER_URL nor POLESTAR_LOGIN_URL`)
        }

        return trustedUrl
    }

    private async sendRequest(url: URL, signal: AbortSignal, body?: URLSearchParams): Promise<Response> {
        const cookie = await this.cookies.getCookieString(url.href)
        const headers = { accept: "text/html", ...(cookie && { cookie }) }
        const response = await fetchFromMaker(url, { method: body ? "POST" : "GET", headers, body, redirect: "manual", signal })

        for (const setCookie of response.headers.getSetCookie()) {
            await this.cookies.setCookie(setCookie, url.href, { ignoreError: true })
        }

        return response
    }
}
