import ConfirmButton from "components/ConfirmButton"
import Footnote from "components/Footnote"
import FormScreen from "components/FormScreen"
import Notice from "components/Notice"
import LocationSwitches from "components/savedLocations/LocationSwitches"
import PositionRow, { PositionRowProps } from "components/savedLocations/PositionRow"
import { createTariffDraft, parseTariffDraft } from "components/savedLocations/tariffDraft"
import TariffFields from "components/savedLocations/TariffFields"
import SectionHeading from "components/SectionHeading"
import TextField from "components/TextField"
import { useAccountStore } from "hooks/useStore"
import { compareStructural } from "mobx"
import { observer } from "mobx-react"
import { locationNameSchema, locationSettingsSchema, MAX_LOCATION_NAME_LENGTH, SavedLocation } from "models/savedLocation"
import { ReactElement, useState } from "react"
import { translate } from "utils/i18n"

interface LocationFormProps extends PositionRowProps {
    /** `null` creates a location at `position`. */
    location: SavedLocation | null
}

const LocationForm = ({ location, position, source }: LocationFormProps): ReactElement => {
    const { savedLocationStore } = useAccountStore()
    const [initialDraft] = useState(() => ({
        name: location?.name ?? "",
        tariff: createTariffDraft(location?.tariff ?? null, savedLocationStore.currency),
        settings: locationSettingsSchema.parse(location ?? {})
    }))
    const [draft, setDraft] = useState(initialDraft)
    const [showsErrors, setShowsErrors] = useState(false)
    const name = locationNameSchema.safeParse(draft.name).data
    const isNameTaken = savedLocationStore.locations.some((other) => other.id !== location?.id && other.name.toLowerCase() === name?.toLowerCase())
    const nameError = isNameTaken ? translate("Place_NameTaken") : translate("Place_NameInvalid", { maxLength: MAX_LOCATION_NAME_LENGTH })
    const isNameValid = name !== undefined && !isNameTaken
    const parsedTariff = parseTariffDraft(draft.tariff)
    const isValid = isNameValid && parsedTariff !== null

    const saveLocation = (): boolean => {
        setShowsErrors(!isValid)

        if (!isValid) {
            return false
        }

        const fields = { ...draft.settings, name, position, tariff: parsedTariff.tariff }

        if (location) {
            savedLocationStore.updateLocation(location.id, fields)
        } else {
            savedLocationStore.addLocation(fields)
        }

        return true
    }

    return (
        <FormScreen
            hasChanges={!compareStructural(draft, initialDraft)}
            footer={
                location && (
                    <ConfirmButton
                        title={translate("Place_Delete")}
                        question={translate("Place_DeleteTitle", { name: location.name })}
                        consequence={translate("Place_DeleteText")}
                        onConfirm={() => savedLocationStore.removeLocation(location.id)}
                    />
                )
            }
            onSave={saveLocation}
        >
            <TextField
                label={translate("Place_Name")}
                placeholder={translate("Place_NamePlaceholder")}
                value={draft.name}
                error={showsErrors && !isNameValid ? nameError : undefined}
                autoCapitalize="words"
                onChangeText={(text) => setDraft({ ...draft, name: text })}
            />
            <PositionRow position={position} source={source} />
            <SectionHeading title={translate("Place_Electricity")} />
            <TariffFields
                draft={draft.tariff}
                showsErrors={showsErrors}
                onChange={(changes) => setDraft({ ...draft, tariff: { ...draft.tariff, ...changes } })}
            />
            <Footnote text={translate(location?.tariff ? "Place_LaterPrice" : "Place_FirstPrice")} />
            <SectionHeading title={translate("Place_Switches")} />
            <LocationSwitches settings={draft.settings} onChange={(changes) => setDraft({ ...draft, settings: { ...draft.settings, ...changes } })} />
            {showsErrors && !isValid && <Notice text={translate(isNameValid ? "Place_CheckPrice" : "Place_CheckName")} />}
        </FormScreen>
    )
}

export default observer(LocationForm)
