import AppText from "components/AppText"
import RowContent from "components/RowContent"
import { ReactElement } from "react"

interface ValueRowProps {
    title: string
    value: string
}

const ValueRow = ({ title, value }: ValueRowProps): ReactElement => (
    <RowContent title={title} canWrap>
        <AppText color="textSecondary" selectable>
            {value}
        </AppText>
    </RowContent>
)

export default ValueRow
