import { faCircleCheck } from "@fortawesome/free-solid-svg-icons/faCircleCheck"
import AppText from "components/AppText"
import Icon from "components/Icon"
import RowContent from "components/RowContent"
import Touchable from "components/Touchable"
import { useReminderRequirements } from "hooks/useReminderRequirements"
import { observer } from "mobx-react"
import { ReactElement } from "react"

/** One row for each requirement of the reminder. A tap on a missing one starts its fix. */
const RequirementList = (): ReactElement[] =>
    useReminderRequirements().map(({ fix, ...textProps }) =>
        fix ? (
            <Touchable key={textProps.title} onPress={fix.onPress}>
                <RowContent {...textProps}>
                    <AppText variant="label" color="warning">
                        {fix.title}
                    </AppText>
                </RowContent>
            </Touchable>
        ) : (
            <RowContent key={textProps.title} {...textProps}>
                <Icon icon={faCircleCheck} color="charging" />
            </RowContent>
        )
    )

export default observer(RequirementList)
