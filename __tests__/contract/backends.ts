import { cleanUpAfterTest, startTestBackend, waitUntil } from "__tests__/support/backend"
import { CAR_A_DEFINITION, DEFAULT_READINGS, TWO_CAR_ACCOUNT } from "dev/car/fixtures"
import { FAKE_CREDENTIALS } from "dev/fakes/cannedData"
import { FakeApi } from "dev/fakes/FakeApi"
import { createHttpApi } from "services/api/httpApi"
import WebSocket from "ws"

export const VIN = CAR_A_DEFINITION.vin
export const UNKNOWN_VIN = "TESTCARZ000000009"

const startFakeApi = async (accountDefinition) => {
    const api = new FakeApi({ isOnline: true }, accountDefinition)

    api.commandDelayMs = 0

    return {
        api,
        getCar: () => api.getCar(VIN),
        reportReadings: (readings, reportedAt) => api.reportReadings(VIN, readings, reportedAt),
        expireAccessTokens: () => api.expireAccessTokens(),
        failGroup: (group) => api.failingGroups.push(group),
        setCarOffline: () => (api.commandOutcome = "carOffline"),
        suspendCommands: () => {
            jest.useFakeTimers()
            cleanUpAfterTest(() => jest.useRealTimers())
        }
    }
}

const startHttpApi = async (accountDefinition) => {
    const { serverUrl, control } = await startTestBackend()

    control.setAccount(accountDefinition)

    return {
        api: createHttpApi(serverUrl, WebSocket),
        getCar: () => control.getCar(VIN),
        reportReadings: (readings, reportedAt) => control.updateCar(VIN, readings, reportedAt),
        expireAccessTokens: () => control.expireTokens("access"),
        failGroup: (group) => control.addFault({ targets: [group], response: "unavailable" }),
        setCarOffline: () => control.setCommandBehavior({ statuses: ["accepted", "carOffline"], delayMs: 0 }),
        suspendCommands: () => control.setCommandBehavior({ delayMs: 60_000 })
    }
}

/** The two implementations of `Api`, as rows for `describe.each`. */
export const BACKENDS = [
    ["FakeApi", startFakeApi],
    ["HTTP client, server and simulator", startHttpApi]
]

/** Signs in to an account with one car, which has `DEFAULT_READINGS` except for `readings`. */
export const startSession = async (startBackend, { readings = {}, ...equipment } = {}) => {
    const car = { ...CAR_A_DEFINITION, ...equipment, readings: { ...DEFAULT_READINGS, ...readings } }
    const backend = await startBackend({ ...TWO_CAR_ACCOUNT, cars: [car] })
    const { api } = backend
    const { accessToken, refreshToken } = await api.signIn(FAKE_CREDENTIALS)

    const sendCommand = (command) => api.sendCommand(accessToken, VIN, command)
    const getResult = ({ id }) => api.getCommandResult(accessToken, VIN, id)
    const getState = (groups) => api.getCarState(accessToken, VIN, groups)

    /** Resolves with the first result of `command` that satisfies `isExpected`. */
    const waitForResult = (command, isExpected) =>
        waitUntil(async () => {
            const result = await getResult(command)

            return isExpected(result) && result
        })

    const openStream = async (vin = VIN) => {
        const controller = new AbortController()
        const updates = []
        const results = []
        const listener = {
            onState: (update) => updates.push(update),
            onCommandResult: (result) => results.push(result),
            onStreamingGroups: jest.fn(),
            onClose: jest.fn()
        }

        cleanUpAfterTest(() => controller.abort())
        await api.openLiveStream(accessToken, vin, listener, controller.signal)

        return { updates, results }
    }

    return { ...backend, accessToken, refreshToken, sendCommand, getResult, getState, waitForResult, openStream }
}
