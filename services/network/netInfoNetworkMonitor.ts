import NetInfo from "@react-native-community/netinfo"
import { NetworkMonitor } from "services/network/NetworkMonitor"

export const createNetInfoNetworkMonitor = (): NetworkMonitor => {
    // The default reachability check contacts a Google host. `configure` drops existing listeners, so it comes first.
    NetInfo.configure({ reachabilityShouldRun: () => false })

    return {
        subscribe: (listener) =>
            NetInfo.addEventListener(({ isConnected }) => {
                if (isConnected !== null) {
                    listener(isConnected)
                }
            }),
        refresh: () => void NetInfo.refresh()
    }
}
