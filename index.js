// Must be the first import: it gives Hermes crypto.getRandomValues.
import "react-native-get-random-values"
import { renderWidget } from "components/widgets/renderWidget"
import { createElement } from "react"
import { AppRegistry } from "react-native"
import App from "screens/App"
import { createDeviceServices } from "services/createDeviceServices"
import { createNativeViews } from "services/createNativeViews"
import { registerBackgroundHandlers } from "services/registerBackgroundHandlers"
import { RootStore } from "stores/RootStore"
import { name as appName } from "./app.json"

const store = new RootStore(createDeviceServices(renderWidget))
const nativeViews = createNativeViews()

void store.initialize()

registerBackgroundHandlers({
    refresh: () => store.refreshInBackground(),
    handleWatchRequest: (requestJson, sendReply) => store.watchRelayStore.handleRequest(requestJson, sendReply),
    renderWidget
})

const Root = () => createElement(App, { store, nativeViews })

AppRegistry.registerComponent(appName, () => Root)
