import type { Position } from "models/position"
import { type Connector, isDcConnector } from "models/station"
import { classifySocket } from "server/stations/classifySocket"
import { findMaxPowerKw, parsePowerKw } from "server/stations/parsePowerKw"
import { hasTagValue, type Tags } from "server/stations/tags"

const SOCKET_KEY_PATTERN = /^socket:([^:]+)/
const POWER_KEY_PATTERN = /^(socket:(.+:)?|charging_station:)?(output|power|max_?power)$/
// Matches "4" and the count of "4 x 22 kW".
const COUNT_PATTERN = /^(\d{1,4})\s*($|[x×*])/i
const LETTER_PATTERN = /\p{L}/u

export interface Sockets {
    /** Only those that a Polestar takes. */
    connectors: Connector[]
    maxPowerKw: number | null
    hasIncompatibleSocket: boolean
    hasLowPowerSocket: boolean
}

/** Returns the power of each socket that is present, by its name. The key `null` holds the power of the station itself. */
const readPowersKw = (tags: Tags): Map<string | null, number | null> => {
    const powersKw = new Map<string | null, number | null>()
    tags.forEach((value, key) => {
        const [countKey, name = null] = SOCKET_KEY_PATTERN.exec(key) ?? []
        if (countKey ? !hasTagValue(tags, countKey, ["no", "0"]) : POWER_KEY_PATTERN.test(key)) {
            // Some mappers write the power where the count belongs: socket:type2_combo=60 kW.
            const isPower = POWER_KEY_PATTERN.test(key) || (key === countKey && LETTER_PATTERN.test(value))
            powersKw.set(name, findMaxPowerKw([powersKw.get(name) ?? null, isPower ? parsePowerKw(value) : null]))
        }
    })
    return powersKw
}

const parseCount = (value = ""): number | null => Number(COUNT_PATTERN.exec(value)?.[1]) || null

/** A power that names no socket is that of the DC connectors, or else of the only car connector. */
const applyStationPower = (sockets: Sockets, stationPowerKw: number | null): Sockets => {
    const hasSingleSocket = sockets.connectors.length === 1 && !sockets.hasIncompatibleSocket
    const connectors = sockets.connectors.map((connector) =>
        hasSingleSocket || isDcConnector(connector) ? { ...connector, maxPowerKw: connector.maxPowerKw ?? stationPowerKw } : connector
    )
    // Beside an incompatible socket, the station's power may be that socket's.
    const usablePowerKw = sockets.hasIncompatibleSocket ? null : stationPowerKw
    return { ...sockets, connectors, maxPowerKw: findMaxPowerKw([usablePowerKw, ...connectors.map(({ maxPowerKw }) => maxPowerKw)]) }
}

export const readSockets = (tags: Tags, position: Position): Sockets => {
    const sockets: Sockets = { connectors: [], maxPowerKw: null, hasIncompatibleSocket: false, hasLowPowerSocket: false }
    let stationPowerKw: number | null = null
    for (const [name, maxPowerKw] of readPowersKw(tags)) {
        const kind = name === null ? null : classifySocket(name, position)
        if (kind === null) {
            stationPowerKw = findMaxPowerKw([stationPowerKw, maxPowerKw])
        } else if (kind === "incompatible") {
            sockets.hasIncompatibleSocket = true
        } else if (kind === "lowPower") {
            sockets.hasLowPowerSocket = true
        } else {
            sockets.connectors.push({ type: kind, count: parseCount(tags.get(`socket:${name}`)), maxPowerKw })
        }
    }
    return applyStationPower(sockets, stationPowerKw)
}
