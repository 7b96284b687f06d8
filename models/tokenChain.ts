import { TokenScope } from "models/auth"
import { DAY_MS, EpochMs, MINUTE_MS } from "models/time"

/** How long the server keeps a session's newest link after a refresh. */
export const STORED_LINK_TTL_MS = 7 * DAY_MS
const REUSE_WINDOW_MS = MINUTE_MS

/** One link of the maker's chain of single-use refresh tokens, which a session's full and background tokens share. */
export interface ChainLink {
    /** The number of maker refreshes since sign-in. */
    generation: number
    /** The generation of the newest full token presented so far. Tokens carry it too, so it outlives the stored link. */
    minFullGeneration: number
}

interface RefreshInput<Link> {
    scope: TokenScope
    /** The link in `refreshToken`. */
    link: Link
    /** The link in `backgroundRefreshToken`, if that belongs to the same session. */
    backgroundLink: Link | undefined
    storedLink: (Link & { refreshedAt: EpochMs }) | undefined
}

interface RefreshPlan<Link> {
    /**
     * - `refuse`: a newer full token has been presented.
     * - `reuse`: the stored link is recent and the caller has not received it, so its tokens are issued without a maker call.
     * - `rotate`: the maker redeems `newestLink`, which gives the next generation.
     */
    action: "refuse" | "reuse" | "rotate"
    newestLink: Link
    /** The value for the link that is stored and issued. */
    minFullGeneration: number
}

/** Of two links with one generation, returns the later argument. */
export const findNewestLink = <Link extends ChainLink>(link: Link, ...otherLinks: (Link | undefined)[]): Link =>
    otherLinks.reduce<Link>((newest, other) => (other && other.generation >= newest.generation ? other : newest), link)

export const planTokenRefresh = <Link extends ChainLink>(input: RefreshInput<Link>, now: EpochMs): RefreshPlan<Link> => {
    const { scope, link, backgroundLink, storedLink } = input
    const newestLink = findNewestLink(link, backgroundLink, storedLink)
    const minFullGeneration = Math.max(newestLink.minFullGeneration, scope === "full" ? link.generation : 0)

    if (scope === "full" && link.generation < minFullGeneration) {
        return { action: "refuse", newestLink, minFullGeneration }
    }

    const presentedGeneration = findNewestLink(link, backgroundLink).generation
    const isReusable = storedLink !== undefined && storedLink.generation > presentedGeneration && now - storedLink.refreshedAt < REUSE_WINDOW_MS

    return { action: isReusable ? "reuse" : "rotate", newestLink, minFullGeneration }
}
