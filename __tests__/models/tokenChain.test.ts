import { MINUTE_MS } from "models/time"
import { planTokenRefresh } from "models/tokenChain"

const NOW = Date.UTC(2027, 0, 7)

const createLink = (generation, changes) => ({ generation, minFullGeneration: 0, refreshedAt: NOW, ...changes })

test("a token without a stored link is rotated", () => {
    expect(planTokenRefresh({ scope: "full", link: createLink(3) }, NOW)).toMatchObject({ action: "rotate", newestLink: { generation: 3 } })
})

test("a background token that is newer than the full token is the one rotated", () => {
    const plan = planTokenRefresh({ scope: "full", link: createLink(3), backgroundLink: createLink(900), storedLink: createLink(900) }, NOW)

    expect(plan).toMatchObject({ action: "rotate", newestLink: { generation: 900 }, minFullGeneration: 3 })
})

test("a presented token outranks an older stored link", () => {
    const plan = planTokenRefresh({ scope: "background", link: createLink(5), storedLink: createLink(4) }, NOW)

    expect(plan).toMatchObject({ action: "rotate", newestLink: { generation: 5 } })
})

test.each([
    [MINUTE_MS - 1, "reuse"],
    [MINUTE_MS, "rotate"]
])("a repeat after %i ms gets the action %s for the stored link", (elapsedMs, action) => {
    const plan = planTokenRefresh({ scope: "full", link: createLink(3), storedLink: createLink(4, { minFullGeneration: 3 }) }, NOW + elapsedMs)

    expect(plan).toMatchObject({ action, newestLink: { generation: 4 } })
})

test("a full token older than one already presented is refused", () => {
    expect(planTokenRefresh({ scope: "full", link: createLink(3), storedLink: createLink(5, { minFullGeneration: 4 }) }, NOW).action).toBe("refuse")
})

test("a background token does not raise minFullGeneration", () => {
    expect(planTokenRefresh({ scope: "background", link: createLink(9, { minFullGeneration: 2 }) }, NOW).minFullGeneration).toBe(2)
})
