import Footnote from "components/Footnote"
import FormScreen from "components/FormScreen"
import TextField from "components/TextField"
import { useInitialCar } from "hooks/useInitialCar"
import { observer } from "mobx-react"
import { getUsableCapacityKwh } from "models/batteryCapacity"
import { MAX_CAPACITY_KWH, MIN_CAPACITY_KWH, parseCapacityKwh } from "models/charges/chargeInput"
import { ReactElement, useState } from "react"
import { translate } from "utils/i18n"

const BatteryCapacity = (): ReactElement => {
    const { profileStore } = useInitialCar()
    const savedText = String(profileStore.enteredCapacityKwh ?? "")
    const [text, setText] = useState(savedText)
    const [hasSubmitted, setHasSubmitted] = useState(false)
    const defaultKwh = getUsableCapacityKwh(profileStore.profile)
    const capacityKwh = parseCapacityKwh(text)
    const isValid = capacityKwh !== null || text.trim() === ""

    const saveCapacity = (): boolean => {
        setHasSubmitted(true)

        if (isValid) {
            profileStore.setEnteredCapacity(capacityKwh)
        }

        return isValid
    }

    return (
        <FormScreen hasChanges={text !== savedText} onSave={saveCapacity}>
            <TextField
                label={translate("Capacity_Label")}
                placeholder={String(defaultKwh ?? "")}
                value={text}
                error={hasSubmitted && !isValid ? translate("Capacity_Invalid", { min: MIN_CAPACITY_KWH, max: MAX_CAPACITY_KWH }) : undefined}
                inputMode="decimal"
                onChangeText={setText}
            />
            {defaultKwh !== null && <Footnote text={translate("Capacity_Default", { capacity: defaultKwh })} />}
            <Footnote text={translate("Capacity_Effect")} />
        </FormScreen>
    )
}

export default observer(BatteryCapacity)
