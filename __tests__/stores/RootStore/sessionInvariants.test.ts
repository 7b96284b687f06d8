import { startProcess, stopProcess } from "__tests__/support/appProcess"
import { advanceTime, createPhone, silenceErrorLog, startSignedIn } from "__tests__/support/phone"
import { openApp, tryBackgroundRefresh } from "__tests__/support/session"
import fc from "fast-check"
import { DAY_MS, HOUR_MS, MINUTE_MS } from "models/time"
import { REQUEST_TIMEOUT_MS } from "services/api/httpClient"

const RUN_OPTIONS = { seed: 20270108, numRuns: 60 }
const BACKGROUND_METHODS = ["getCars", "getCarState", "refreshTokens"]

/** A signed-in phone whose next keychain writes follow `writeOutcomes`. */
const createContext = async (hasPasscode) => {
    const { phone, root } = await startSignedIn(createPhone({ hasPasscode }))
    const context = { phone, root, writeOutcomes: [] }

    for (const method of ["write", "remove"]) {
        const changeItem = phone.keychain[method].bind(phone.keychain)

        phone.keychain[method] = (...args) => {
            const outcome = context.writeOutcomes.shift()

            if (outcome === "processEnd") {
                return new Promise(() => endProcess(context))
            }

            return outcome === "failure" ? Promise.reject(new Error("Keystore failure")) : changeItem(...args)
        }
    }

    return context
}

const endProcess = ({ phone }) => {
    stopProcess()
    phone.lifecycle.setForeground(false)
}

const ensureProcess = (context) => (context.root = context.root.signal.aborted ? startProcess(context.phone) : context.root)

/** Resolves the account once the owner can see it, or `null` if the process has ended again. */
const showApp = async (context) => {
    context.phone.lifecycle.setForeground(true)
    ensureProcess(context).initialize()
    await advanceTime()

    return context.root.signal.aborted ? null : context.root.authStore.accountStore
}

/** No step waits for the work that it starts, so a delayed refresh overlaps the following steps. */
const STEPS = {
    refreshInForeground: async (context) => void (await showApp(context))?.carListStore.selectedCar.refreshStore.refreshNow(),
    refreshInBackground: (context) => {
        context.phone.lifecycle.setForeground(false)
        ensureProcess(context).refreshInBackground()
    },
    setBackgroundRefresh: async (context, isOn) => void (await showApp(context))?.backgroundRefreshStore.setEnabled(isOn),
    setWatchActions: async (context, isOn) => void (await showApp(context))?.tokenKeyStore.setWatchActions(isOn),
    setOnline: ({ phone }, isOnline) => phone.network.setOnline(isOnline),
    runTimers: (_context, durationMs) => advanceTime(durationMs),
    suspendProcess: (_context, durationMs) => jest.setSystemTime(Date.now() + durationMs),
    endProcess,
    delayRefreshResponses: ({ phone }, delayMs) => phone.api.delayResponses("refreshTokens", delayMs),
    setWriteOutcomes: (context, outcomes) => (context.writeOutcomes = [...outcomes]),
    restartServer: ({ phone }) => phone.api.sessions.clearStoredLinks()
}

const drawStep = (name, weight, argument = fc.constant(undefined)) => ({ weight, arbitrary: fc.record({ name: fc.constant(name), argument }) })

const ORDINARY_STEPS = [
    drawStep("refreshInForeground", 4),
    drawStep("refreshInBackground", 4),
    drawStep("setBackgroundRefresh", 3, fc.boolean()),
    drawStep("setWatchActions", 1, fc.boolean()),
    drawStep("setOnline", 2, fc.boolean()),
    drawStep("runTimers", 2, fc.constantFrom(500, 3000, 20_000)),
    drawStep("suspendProcess", 6, fc.constantFrom(15 * MINUTE_MS, HOUR_MS, 3 * HOUR_MS)),
    drawStep("endProcess", 2)
]

const FAULT_STEPS = [
    drawStep("delayRefreshResponses", 3, fc.constantFrom(0, 2000, REQUEST_TIMEOUT_MS)),
    drawStep("setWriteOutcomes", 2, fc.array(fc.constantFrom("success", "failure", "processEnd"), { maxLength: 5 })),
    drawStep("setWriteOutcomes", 1, fc.constant(Array(30).fill("failure")))
]

/** A lost response that the server then forgets is unrecoverable, so these steps are drawn apart from `FAULT_STEPS`. */
const FORGETTING_STEPS = [drawStep("restartServer", 3), drawStep("suspendProcess", 2, fc.constant(8 * DAY_MS))]

const checkSession = async (context) => {
    const { phone } = context

    endProcess(context)
    context.writeOutcomes = []
    phone.api.delayResponses("refreshTokens", 0)
    phone.network.setOnline(true)
    jest.setSystemTime(Date.now() + HOUR_MS)
    const { account, car } = await openApp(phone)
    const { backgroundRefresh } = account.lockSettingsStore
    await car.actionStore.requestAction({ type: "flash" })

    expect(phone.api.getCalls("sendCommand")).toMatchObject([{ isAccepted: true }])
    expect(phone.keychain.storage.items.has("backgroundTokens")).toBe(backgroundRefresh)
    expect(await tryBackgroundRefresh(phone)).toBe(backgroundRefresh)
    expect(phone.recorded.alerts.map(({ title }) => title)).not.toContain("Reminders and alerts are paused")
    expect(phone.api.calls.filter(({ method, token }) => token?.startsWith("background-") && !BACKGROUND_METHODS.includes(method))).toEqual([])
}

test.each([
    ["lost responses, failed keychain writes and process ends", FAULT_STEPS],
    ["a server that forgets its stored tokens", FORGETTING_STEPS]
])("no sequence of refreshes and switch changes signs the owner out, despite %s", async (_title, extraSteps) => {
    const stepsArbitrary = fc.array(fc.oneof(...ORDINARY_STEPS, ...extraSteps), { maxLength: 40, size: "max" })
    silenceErrorLog()

    await fc.assert(
        fc.asyncProperty(fc.boolean(), stepsArbitrary, async (hasPasscode, steps) => {
            const context = await createContext(hasPasscode)

            for (const { name, argument } of steps) {
                await STEPS[name](context, argument)
                await advanceTime()
            }

            await checkSession(context)
        }),
        RUN_OPTIONS
    )
})
