import LocationForm from "components/savedLocations/LocationForm"
import { ReactElement } from "react"
import { StackScreenProps } from "screens/routes"

const SavedLocationAdd = ({ route }: StackScreenProps<"SavedLocationAdd">): ReactElement => <LocationForm location={null} {...route.params} />

export default SavedLocationAdd
