import ActionHint from "components/actions/ActionHint"
import HoldSlider from "components/actions/HoldSlider"
import TileGrid from "components/TileGrid"
import { CommandType, QUICK_ACTION_TYPES } from "models/command"
import { ReactElement, useState } from "react"
import { translate } from "utils/i18n"

const ActionSliders = (): ReactElement => {
    const [heldType, setHeldType] = useState<CommandType | null>(null)

    return (
        <>
            <TileGrid>
                {QUICK_ACTION_TYPES.map((type) => (
                    <HoldSlider key={type} action={{ type }} onHoldChange={setHeldType} />
                ))}
            </TileGrid>
            <ActionHint types={QUICK_ACTION_TYPES} heldType={heldType} idleHint={translate("Hold_SliderHint")} />
        </>
    )
}

export default ActionSliders
