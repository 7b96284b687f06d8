import { Exterior, LockStatus, OpeningStatus } from "server/polestar/generated/exterior_pb"
import { mapEnum } from "server/polestar/state/decoders/fields"
import { Readings } from "server/polestar/state/GroupReport"

const IS_LOCKED_BY_STATUS = { [LockStatus.UNLOCKED]: false, [LockStatus.LOCKED]: true }
const IS_OPEN_BY_STATUS = { [OpeningStatus.OPEN]: true, [OpeningStatus.AJAR]: true, [OpeningStatus.CLOSED]: false }

export const decodeExterior = (exterior: Exterior): Readings => ({
    locked: mapEnum(exterior.centralLock, IS_LOCKED_BY_STATUS),
    bootLocked: mapEnum(exterior.tailgateLock, IS_LOCKED_BY_STATUS),
    bootOpen: mapEnum(exterior.tailgate, IS_OPEN_BY_STATUS),
    bonnetOpen: mapEnum(exterior.hood, IS_OPEN_BY_STATUS),
    frontLeftDoorOpen: mapEnum(exterior.frontLeftDoor, IS_OPEN_BY_STATUS),
    frontRightDoorOpen: mapEnum(exterior.frontRightDoor, IS_OPEN_BY_STATUS),
    rearLeftDoorOpen: mapEnum(exterior.rearLeftDoor, IS_OPEN_BY_STATUS),
    rearRightDoorOpen: mapEnum(exterior.rearRightDoor, IS_OPEN_BY_STATUS),
    frontLeftWindowOpen: mapEnum(exterior.frontLeftWindow, IS_OPEN_BY_STATUS),
    frontRightWindowOpen: mapEnum(exterior.frontRightWindow, IS_OPEN_BY_STATUS),
    rearLeftWindowOpen: mapEnum(exterior.rearLeftWindow, IS_OPEN_BY_STATUS),
    rearRightWindowOpen: mapEnum(exterior.rearRightWindow, IS_OPEN_BY_STATUS)
})
