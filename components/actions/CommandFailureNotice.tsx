import Notice from "components/Notice"
import { useSelectedCar } from "hooks/useStore"
import { observer } from "mobx-react"
import { CommandType } from "models/command"
import { ReactElement } from "react"
import { describeCommand } from "utils/describeCommand"

interface CommandFailureNoticeProps {
    type: CommandType
}

/** Keeps the refusal or the timeout of the selected car's latest command of `type` on screen after its toast has gone. */
const CommandFailureNotice = ({ type }: CommandFailureNoticeProps): ReactElement | null => {
    const command = useSelectedCar().commandStore.getLastFailure(type)

    return command && <Notice text={`${describeCommand(command)}\n${command.error}`} />
}

export default observer(CommandFailureNotice)
