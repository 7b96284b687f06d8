import { StateGroup } from "models/carState"

export const LOCATION_GROUPS: StateGroup[] = ["location"]
