import Footnote from "components/Footnote"
import ScrollScreen from "components/ScrollScreen"
import UnitRow from "components/settings/UnitRow"
import { ReactElement } from "react"
import { translate } from "utils/i18n"

const SettingsUnits = (): ReactElement => (
    <ScrollScreen placement="stack">
        <UnitRow quantity="distance" />
        <UnitRow quantity="pressure" />
        <UnitRow quantity="temperature" />
        <UnitRow quantity="clock" />
        <Footnote text={translate("Units_Footer")} />
    </ScrollScreen>
)

export default SettingsUnits
