import { Position } from "models/position"

export interface Destination extends Position {
    name: string
    travelMode: "driving" | "walking"
}

/** The system's maps app. */
export interface MapsApp {
    openDirections(destination: Destination): Promise<void>
}
