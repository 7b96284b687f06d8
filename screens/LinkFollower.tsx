import { CommonActions, useNavigation } from "@react-navigation/native"
import { useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { LinkDestination } from "models/appLink"
import { useEffect } from "react"

const TAB_BY_DESTINATION: Record<LinkDestination, string> = { overview: "Overview", charging: "Charging", heat: "Climate", lock: "Overview" }

/** Opens the tab that a link names, scrolled to its top. It must be rendered after the navigator, whose effects then run first. */
const LinkFollower = (): null => {
    const navigation = useNavigation()
    const { linkStore } = useStore()
    const { destination } = linkStore

    useEffect(() => {
        if (destination !== null) {
            navigation.dispatch(CommonActions.reset({ routes: [{ name: "Tabs", state: { routes: [{ name: TAB_BY_DESTINATION[destination] }] } }] }))
            linkStore.clearLink()
        }
    }, [destination, linkStore, navigation])

    return null
}

export default observer(LinkFollower)
