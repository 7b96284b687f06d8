import type { Position } from "models/position"
import type { ConnectorType } from "models/station"

/** `incompatible` is a car connector that no Polestar takes; `lowPower` is a household or e-bike socket. */
export type SocketKind = ConnectorType | "incompatible" | "lowPower"

type SocketRule = [namePattern: RegExp, kind: SocketKind]

const AMERICAS_MAX_LONGITUDE = -30

// The first match decides.
const RULES: SocketRule[] = [
    [/^(type1_(combo|ccs)|ccs_?1)/, "ccs1"],
    [/^(type2_(combo|ccs)|ccs|tesla_supercharger_ccs)/, "ccs2"],
    [/^(type2|tesla_destination)/, "type2"],
    [/^type1/, "type1"],
    [/^type3c?$/, "type3"],
    [/^nacs/, "nacs"],
    [/^gb_?t?_?dc/, "gbtDc"],
    [/^gb_?[at]/, "gbtAc"],
    [/^(chademo|tesla|type3|mcs)/, "incompatible"],
    [/^(schuko|typee|bs1363|sev1011|as3112|nema_5|domestic|bosch|shimano|ropd|xlr|usb)/, "lowPower"]
]

// These names denote other connectors in the Americas.
const AMERICAS_RULES: SocketRule[] = [
    [/^(ccs|tesla_supercharger_ccs)$/, "ccs1"],
    [/^tesla_supercharger$/, "nacsDc"],
    [/^tesla(_destination|_standard)?$/, "nacs"],
    ...RULES
]

/** Classifies the `name` of a `socket:<name>` tag. Returns `null` for an unknown name. */
export const classifySocket = (name: string, { lon }: Position): SocketKind | null =>
    (lon < AMERICAS_MAX_LONGITUDE ? AMERICAS_RULES : RULES).find(([namePattern]) => namePattern.test(name))?.[1] ?? null
