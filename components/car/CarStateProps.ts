import { CarState } from "models/carState"

export interface CarStateProps {
    /** Observable: an `observer` renders again only when a field that it reads changes. */
    state: CarState
}
