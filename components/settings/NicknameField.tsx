import TextField from "components/TextField"
import { useAccountStore } from "hooks/useStore"
import { MAX_NICKNAME_LENGTH, nicknameSchema, OwnedCar } from "models/car"
import { ReactElement, useState } from "react"
import { translate } from "utils/i18n"

interface NicknameFieldProps {
    car: OwnedCar
}

/** Saves each valid change at once, so leaving the screen loses nothing. */
const NicknameField = ({ car }: NicknameFieldProps): ReactElement => {
    const { carListStore } = useAccountStore()
    const [text, setText] = useState(car.nickname === car.modelName ? "" : car.nickname)
    const isValid = nicknameSchema.safeParse(text).success

    const handleChange = (newText: string): void => {
        const { data: nickname } = nicknameSchema.safeParse(newText)

        setText(newText)

        if (nickname !== undefined) {
            carListStore.renameCar(car.vin, nickname)
        }
    }

    return (
        <TextField
            label={translate("Car_Nickname")}
            placeholder={car.modelName}
            value={text}
            error={isValid ? undefined : translate("Car_NicknameTooLong", { maxLength: MAX_NICKNAME_LENGTH })}
            autoCapitalize="words"
            returnKeyType="done"
            onChangeText={handleChange}
        />
    )
}

export default NicknameField
