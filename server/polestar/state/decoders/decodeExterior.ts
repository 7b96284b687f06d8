import { Exterior, LockStatus, OpeningStatus } from "server/polestar/generated/exterior_pb"
import { mapEnum } from "server/polestar/state/decoders/fields"
import { Readings } from "server/polestar/state/GroupReport"

const IS_LOCKED = { [LockStatus.UNLOCKED]: false, [LockStatus.LOCKED]: true }
const IS_OPEN = { [OpeningStatus.OPEN]: true, [OpeningStatus.AJAR]: true, [OpeningStatus.CLOSED]: false }

export const decodeExterior = (exterior: Exterior): Readings => ({
    locked: mapEnum(exterior.centralLock, IS_LOCKED),
    bootLocked: mapEnum(exterior.tailgateLock, IS_LOCKED),
    bootOpen: mapEnum(exterior.tailgate, IS_OPEN),
    bonnetOpen: mapEnum(exterior.hood, IS_OPEN),
    frontLeftDoorOpen: mapEnum(exterior.frontLeftDoor, IS_OPEN),
    frontRightDoorOpen: mapEnum(exterior.frontRightDoor, IS_OPEN),
    rearLeftDoorOpen: mapEnum(exterior.rearLeftDoor, IS_OPEN),
    rearRightDoorOpen: mapEnum(exterior.rearRightDoor, IS_OPEN),
    frontLeftWindowOpen: mapEnum(exterior.frontLeftWindow, IS_OPEN),
    frontRightWindowOpen: mapEnum(exterior.frontRightWindow, IS_OPEN),
    rearLeftWindowOpen: mapEnum(exterior.rearLeftWindow, IS_OPEN),
    rearRightWindowOpen: mapEnum(exterior.rearRightWindow, IS_OPEN)
})
