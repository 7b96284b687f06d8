import { faBolt } from "@fortawesome/free-solid-svg-icons/faBolt"
import { faCarSide } from "@fortawesome/free-solid-svg-icons/faCarSide"
import { faFan } from "@fortawesome/free-solid-svg-icons/faFan"
import { faGear } from "@fortawesome/free-solid-svg-icons/faGear"
import { faLocationDot } from "@fortawesome/free-solid-svg-icons/faLocationDot"
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import Icon from "components/Icon"
import { ReactElement } from "react"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import Charging from "screens/Charging"
import Climate from "screens/Climate"
import Location from "screens/Location"
import Overview from "screens/Overview"
import Settings from "screens/Settings"
import { translate } from "utils/i18n"
import { colors } from "utils/theme"

const TAB_BAR_HEIGHT = 56

const TABS = [
    { name: "Overview", component: Overview, icon: faCarSide },
    { name: "Charging", component: Charging, icon: faBolt },
    { name: "Climate", component: Climate, icon: faFan },
    { name: "Location", component: Location, icon: faLocationDot },
    { name: "Settings", component: Settings, icon: faGear }
] as const

const Tab = createBottomTabNavigator()

const TabNavigator = (): ReactElement => {
    const insets = useSafeAreaInsets()

    return (
        <Tab.Navigator
            screenOptions={{
                headerShown: false,
                tabBarInactiveTintColor: colors.textSecondary,
                tabBarLabelPosition: "below-icon",
                tabBarLabelStyle: { fontSize: 11 },
                // Five labels do not fit a narrow phone at a larger size.
                tabBarAllowFontScaling: false,
                tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, borderTopWidth: 0, backgroundColor: colors.tabBar }
            }}
        >
            {TABS.map(({ name, component, icon }) => (
                <Tab.Screen
                    key={name}
                    name={name}
                    component={component}
                    options={{
                        title: translate(`Tab_${name}`),
                        tabBarIcon: ({ focused }) => <Icon icon={icon} size={22} color={focused ? "accent" : "textSecondary"} />
                    }}
                />
            ))}
        </Tab.Navigator>
    )
}

export default TabNavigator
