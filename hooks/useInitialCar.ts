import { useSelectedCar } from "hooks/useStore"
import { useState } from "react"
import { CarStore } from "stores/car/CarStore"

/** Returns the car that was selected at mount. A form saves to it, because a link can select another car while the form is open. */
export const useInitialCar = (): CarStore => {
    const [initialCar] = useState(useSelectedCar())

    return initialCar
}
