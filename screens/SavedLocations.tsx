import { faChargingStation } from "@fortawesome/free-solid-svg-icons/faChargingStation"
import { faLocationDot } from "@fortawesome/free-solid-svg-icons/faLocationDot"
import Footnote from "components/Footnote"
import LinkRow from "components/LinkRow"
import AddLocationRow from "components/savedLocations/AddLocationRow"
import { describeTariff } from "components/savedLocations/describeTariff"
import ScrollScreen from "components/ScrollScreen"
import { useAccountStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement } from "react"
import { StackScreenProps } from "screens/routes"
import { translate } from "utils/i18n"

const SavedLocations = ({ navigation }: StackScreenProps<"SavedLocations">): ReactElement => {
    const { elsewhereTariff, locations } = useAccountStore().savedLocationStore

    return (
        <ScrollScreen placement="stack">
            {locations.length === 0 && <Footnote text={translate("Places_Intro")} />}
            {locations.map(({ id, name, tariff }) => (
                <LinkRow
                    key={id}
                    icon={faLocationDot}
                    title={name}
                    hint={describeTariff(tariff)}
                    onPress={() => navigation.navigate("SavedLocationEdit", { id })}
                />
            ))}
            <AddLocationRow onAdd={(position) => navigation.navigate("SavedLocationAdd", { position, source: "car" })} />
            <LinkRow
                icon={faChargingStation}
                title={translate("Elsewhere_Title")}
                hint={describeTariff(elsewhereTariff)}
                onPress={() => navigation.navigate("ElsewherePrice")}
            />
            <Footnote text={translate("Places_Footer")} />
        </ScrollScreen>
    )
}

export default observer(SavedLocations)
