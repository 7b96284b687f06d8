import ToastHost from "components/ToastHost"
import LayoutProvider from "providers/LayoutProvider"
import { NativeViewsContext } from "providers/NativeViewsContext"
import { StoreContext } from "providers/StoreContext"
import { ReactElement } from "react"
import { StatusBar } from "react-native"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context"
import RootNavigator from "screens/RootNavigator"
import { NativeViews } from "services/NativeViews"
import { RootStore } from "stores/RootStore"

interface AppProps {
    store: RootStore
    nativeViews: NativeViews
}

const App = ({ store, nativeViews }: AppProps): ReactElement => (
    <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <StoreContext value={store}>
                <NativeViewsContext value={nativeViews}>
                    <LayoutProvider>
                        <StatusBar barStyle="light-content" />
                        <RootNavigator />
                        <ToastHost />
                    </LayoutProvider>
                </NativeViewsContext>
            </StoreContext>
        </SafeAreaProvider>
    </GestureHandlerRootView>
)

export default App
