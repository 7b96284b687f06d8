import { OwnedCar } from "models/car"
import { Position } from "models/position"

export interface CarLocationProps {
    car: OwnedCar
    carPosition: Position
}
