import { hasTagValue, type Tags } from "server/stations/tags"

// Both patterns match a socket's own key (socket:type2_combo) and its attributes (socket:type2_combo:output).
export const CAR_SOCKET_KEY_PATTERN = /^socket:(type[123]|ccs|chademo|tesla|nacs|gb_?[adt])/
/** Household and e-bike sockets. */
export const LOW_POWER_SOCKET_KEY_PATTERN = /^socket:(schuko|typee|bs1363|sev1011|as3112|nema_5|domestic|bosch|shimano|ropd|xlr|usb)/

export const hasSocket = (tags: Tags, keyPattern: RegExp): boolean =>
    [...tags.keys()].some((key) => keyPattern.test(key) && !hasTagValue(tags, key, ["no", "0"]))
