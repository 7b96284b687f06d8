import NetInfo from "@react-native-community/netinfo"
import { createNetInfoNetworkMonitor } from "services/network/netInfoNetworkMonitor"

jest.mock("@react-native-community/netinfo", () => ({ addEventListener: jest.fn(), configure: jest.fn() }))

const collectStatuses = (state) => {
    const statuses = []

    createNetInfoNetworkMonitor().subscribe((isOnline) => statuses.push(isOnline ? "online" : "offline"))
    NetInfo.addEventListener.mock.lastCall[0](state)

    return statuses
}

test("turns the reachability requests off", () => {
    createNetInfoNetworkMonitor()

    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false)
})

test("reports a connection as online although isInternetReachable is false", () => {
    expect(collectStatuses({ isConnected: true, isInternetReachable: false })).toEqual(["online"])
})

test("reports no connection as offline", () => {
    expect(collectStatuses({ isConnected: false })).toEqual(["offline"])
})

test("reports nothing while the status is unknown", () => {
    expect(collectStatuses({ isConnected: null })).toEqual([])
})
