import { CarLocationProps } from "components/location/CarLocationProps"
import { Destination } from "services/map/MapsApp"

export const getCarDestination = ({ car, carPosition }: CarLocationProps): Destination => ({
    ...carPosition,
    name: car.nickname,
    travelMode: "walking"
})
