import LocationForm from "components/savedLocations/LocationForm"
import { useAccountStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement, useEffect } from "react"
import { StackScreenProps } from "screens/routes"

const SavedLocationEdit = ({ navigation, route }: StackScreenProps<"SavedLocationEdit">): ReactElement | null => {
    const location = useAccountStore().savedLocationStore.findLocation(route.params.id)

    // A deletion unmounts the form first, so that leaving does not ask about unsaved changes.
    useEffect(() => {
        if (location === null) {
            navigation.goBack()
        }
    }, [location, navigation])

    return location && <LocationForm location={location} position={location.position} source="saved" />
}

export default observer(SavedLocationEdit)
