import { CarDefinition } from "dev/car/definitions"
import { Car } from "models/car"

/** Returns the car as the server lists it, without an image. */
export const createCarListEntry = (definition: CarDefinition): Car => {
    const { vin, modelName, registration = null, isLeftHandDrive, hasSeatHeating = true, canFlashWithoutHorn = true } = definition

    return {
        vin,
        registration,
        modelName,
        imageUrl: null,
        steeringSide: isLeftHandDrive ? "left" : "right",
        capabilities: {
            canLock: true,
            canUnlock: true,
            canUnlockBoot: true,
            canFlash: canFlashWithoutHorn,
            canHeat: true,
            canCool: true,
            canSetTemperature: true,
            canHeatFrontSeats: hasSeatHeating,
            canHeatRearSeats: hasSeatHeating
        }
    }
}
