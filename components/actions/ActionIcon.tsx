import { IconDefinition } from "@fortawesome/fontawesome-common-types"
import { faAnglesUp } from "@fortawesome/free-solid-svg-icons/faAnglesUp"
import { faBullhorn } from "@fortawesome/free-solid-svg-icons/faBullhorn"
import { faCarRear } from "@fortawesome/free-solid-svg-icons/faCarRear"
import { faCheck } from "@fortawesome/free-solid-svg-icons/faCheck"
import { faClock } from "@fortawesome/free-solid-svg-icons/faClock"
import { faFire } from "@fortawesome/free-solid-svg-icons/faFire"
import { faLightbulb } from "@fortawesome/free-solid-svg-icons/faLightbulb"
import { faLock } from "@fortawesome/free-solid-svg-icons/faLock"
import { faLockOpen } from "@fortawesome/free-solid-svg-icons/faLockOpen"
import { faPlay } from "@fortawesome/free-solid-svg-icons/faPlay"
import { faPowerOff } from "@fortawesome/free-solid-svg-icons/faPowerOff"
import { faSnowflake } from "@fortawesome/free-solid-svg-icons/faSnowflake"
import { faTrash } from "@fortawesome/free-solid-svg-icons/faTrash"
import Icon from "components/Icon"
import { CommandType } from "models/command"
import { ReactElement } from "react"
import { ColorName } from "utils/theme"

const APPEARANCE_BY_TYPE: Record<CommandType, { icon: IconDefinition; color?: ColorName }> = {
    lock: { icon: faLock },
    unlock: { icon: faLockOpen },
    boot: { icon: faCarRear },
    flash: { icon: faLightbulb },
    heat: { icon: faFire, color: "warning" },
    cool: { icon: faSnowflake, color: "accent" },
    stopClimate: { icon: faPowerOff },
    seatToggle: { icon: faFire, color: "warning" },
    setChargeLimit: { icon: faCheck },
    honk: { icon: faBullhorn },
    closeWindows: { icon: faAnglesUp },
    chargeNow: { icon: faPlay },
    resumeSchedule: { icon: faClock },
    deleteClimateTimer: { icon: faTrash },
    setChargeSchedule: { icon: faCheck },
    setCurrentLimit: { icon: faCheck },
    saveClimateTimer: { icon: faCheck }
}

/** Returns the colours of an action's filled disc: a climate mode's own colour, or else the primary one. */
export const getHighlightColors = (type: CommandType): { fill: ColorName; icon: ColorName } => {
    const { color } = APPEARANCE_BY_TYPE[type]

    return color ? { fill: color, icon: "background" } : { fill: "primary", icon: "textOnPrimary" }
}

interface ActionIconProps {
    type: CommandType
    size: number
    color?: ColorName
}

const ActionIcon = ({ type, size, color = APPEARANCE_BY_TYPE[type].color }: ActionIconProps): ReactElement => (
    <Icon icon={APPEARANCE_BY_TYPE[type].icon} size={size} color={color} />
)

export default ActionIcon
