import TextField from "components/TextField"
import { MAX_NICKNAME_LENGTH, nicknameSchema } from "models/nickname"
import { ReactElement, useState } from "react"
import { CarProfileStore } from "stores/car/CarProfileStore"
import { translate } from "utils/i18n"

interface NicknameFieldProps {
    profileStore: CarProfileStore
}

/** Saves each valid change at once, so leaving the screen loses nothing. Text over the limit restores the original name. */
const NicknameField = ({ profileStore }: NicknameFieldProps): ReactElement => {
    const [originalNickname] = useState(profileStore.nickname)
    const [text, setText] = useState(originalNickname)
    const isValid = nicknameSchema.safeParse(text).success

    const handleChange = (newText: string): void => {
        setText(newText)
        profileStore.setNickname(nicknameSchema.safeParse(newText).data ?? originalNickname)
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
