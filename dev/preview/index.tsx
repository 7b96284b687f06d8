import AsyncStorage from "@react-native-async-storage/async-storage"
import { createFakeServices } from "dev/fakes/createFakeServices"
import { FakeKeychain } from "dev/fakes/FakeKeychain"
import { seedSampleHistory } from "dev/history/seedSampleHistory"
import PreviewDateTimePicker from "dev/preview/PreviewDateTimePicker"
import PreviewGradient from "dev/preview/PreviewGradient"
import PreviewMap from "dev/preview/PreviewMap"
import PreviewVideo from "dev/preview/PreviewVideo"
import { DEV_PORTS } from "dev/server/ports"
import { AppRegistry } from "react-native"
import App from "screens/App"
import { createHttpApi } from "services/api/httpApi"
import { toaster } from "services/toast/toastMessageToaster"
import { RootStore } from "stores/RootStore"

declare const document: { getElementById(id: string): unknown; location: { search: string } }

const query = new URLSearchParams(document.location.search)
const serverUrl = `http://127.0.0.1:${Number(query.get("serverPort") ?? DEV_PORTS.server)}`

const phone = { ...createFakeServices(), keychain: new FakeKeychain(AsyncStorage) }
phone.keychain.hasPasscode = true

const store = new RootStore({ ...phone, api: createHttpApi(serverUrl, WebSocket), storage: AsyncStorage, toaster })
const nativeViews = {
    MapView: query.has("noMap") ? null : PreviewMap,
    DateTimePickerView: PreviewDateTimePicker,
    GradientView: PreviewGradient,
    VideoView: PreviewVideo
}

// For the browser's console, for example `phone.network.setOnline(false)`.
Object.assign(globalThis, { phone, store })

seedSampleHistory(store)
store.initialize()
AppRegistry.registerComponent("Ursa", () => () => <App store={store} nativeViews={nativeViews} />)
AppRegistry.runApplication("Ursa", { rootTag: document.getElementById("root") })
