import { faLocationCrosshairs } from "@fortawesome/free-solid-svg-icons/faLocationCrosshairs"
import ConfirmSheet from "components/ConfirmSheet"
import SymbolButton from "components/SymbolButton"
import { useAccountStore } from "hooks/useStore"
import { Position } from "models/position"
import { ReactElement, useState } from "react"
import { translate } from "utils/i18n"

interface LocateButtonProps {
    label: string
    onPress?: () => void
    onLocate?: (userPosition: Position) => void
}

/** Asks for the owner's position, and offers the system settings when the permission is denied. */
const LocateButton = ({ label, onPress, onLocate }: LocateButtonProps): ReactElement => {
    const { locationStore } = useAccountStore()
    const [isPermissionDenied, setPermissionDenied] = useState(false)

    const locateUser = async (): Promise<void> => {
        onPress?.()
        setPermissionDenied(!(await locationStore.locateUser()))

        if (locationStore.userPosition) {
            onLocate?.(locationStore.userPosition)
        }
    }

    return (
        <>
            <SymbolButton isFloating icon={faLocationCrosshairs} label={label} onPress={locateUser} />
            {isPermissionDenied && (
                <ConfirmSheet
                    title={translate("Location_PermissionTitle")}
                    text={translate("Location_PermissionText")}
                    confirmTitle={translate("Button_OpenSettings")}
                    onConfirm={() => locationStore.openSettings()}
                    onClose={() => setPermissionDenied(false)}
                />
            )}
        </>
    )
}

export default LocateButton
