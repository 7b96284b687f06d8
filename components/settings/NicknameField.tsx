import TextField from "components/TextField"
import { MAX_NICKNAME_LENGTH, nicknameSchema } from "models/car"
import { ReactElement, useState } from "react"
import { CarProfileStore } from "stores/car/CarProfileStore"
import { translate } from "utils/i18n"

interface NicknameFieldProps {
    profileStore: CarProfileStore
}

/** Saves each valid change at once, so leaving the screen loses nothing. */
const NicknameField = ({ profileStore }: NicknameFieldProps): ReactElement => {
    const [text, setText] = useState(profileStore.nickname)
    const isValid = nicknameSchema.safeParse(text).success

    const handleChange = (newText: string): void => {
        const { data: nickname } = nicknameSchema.safeParse(newText)

        setText(newText)

        if (nickname !== undefined) {
            profileStore.setNickname(nickname)
        }
    }

    return (
        <TextField
            label={translate("Car_Nickname")}
            placeholder={profileStore.profile.modelName}
            value={text}
            error={isValid ? undefined : translate("Car_NicknameTooLong", { maxLength: MAX_NICKNAME_LENGTH })}
            autoCapitalize="words"
            returnKeyType="done"
            onChangeText={handleChange}
        />
    )
}

export default NicknameField
