import { getCapabilities } from "dev/car/capabilities"
import { CarDefinition } from "dev/car/definitions"
import { Car } from "models/car"

/** Returns the car as the server lists it, without an image. */
export const createCarListEntry = (definition: CarDefinition): Car => ({
    vin: definition.vin,
    registration: definition.registration ?? null,
    modelName: definition.modelName,
    imageUrl: null,
    steeringSide: definition.isLeftHandDrive ? "left" : "right",
    batteryCapacityKwh: definition.batteryCapacityKwh ?? null,
    softwareVersion: definition.softwareVersion ?? null,
    capabilities: getCapabilities(definition)
})
