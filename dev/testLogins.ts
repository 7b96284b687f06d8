import { Credentials } from "models/auth"

/** The simulator's accounts. They exist nowhere else. */
export const TEST_LOGINS = {
    /** Three cars: charging, parked and driving. */
    owner: { email: "owner@example.com", password: "ursa-owner" },
    /** One car of its own. */
    secondOwner: { email: "second@example.com", password: "ursa-second" },
    noCars: { email: "nocars@example.com", password: "ursa-nocars" },
    /** The maker asks for a one-time code, which Ursa cannot supply. */
    oneTimeCode: { email: "code@example.com", password: "ursa-code" }
} satisfies Record<string, Credentials>

export const TEST_VINS = {
    charging: "YSMTEST0000000001",
    parked: "YSMTEST0000000002",
    driving: "YSMTEST0000000003",
    secondOwner: "YSMTEST0000000004"
}
