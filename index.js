// Must be the first import: it gives Hermes crypto.getRandomValues.
import "react-native-get-random-values"
import { renderWidget } from "components/widgets/renderWidget"
import { createElement } from "react"
import { AppRegistry } from "react-native"
import { createDeviceServices } from "services/createDeviceServices"
import { registerBackgroundHandlers } from "services/registerBackgroundHandlers"
import { registerWidgetConfiguration } from "services/widgets/registerWidgetConfiguration"
import { RootStore } from "stores/RootStore"
import { name as appName } from "./app.json"

const store = new RootStore(createDeviceServices(renderWidget))

void store.initialize()

registerBackgroundHandlers({
    refresh: () => store.refreshInBackground(),
    handleCarLeft: () => store.handleCarLeft(),
    handleDismissal: () => store.initialize().then(() => store.flush()),
    handleLink: (url) => store.linkStore.handleLink(url),
    handleWatchRequest: (requestJson, sendReply) => store.watchRelayStore.handleRequest(requestJson, sendReply),
    renderWidget
})

registerWidgetConfiguration(() => require("screens/WidgetConfiguration").default, renderWidget)

// A headless start never calls this function, so it loads no screen and none of their libraries.
AppRegistry.registerComponent(appName, () => {
    const { default: App } = require("screens/App")
    const nativeViews = require("services/createNativeViews").createNativeViews()

    return () => createElement(App, { store, nativeViews })
})
