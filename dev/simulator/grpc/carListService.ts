import { ConnectRouter } from "@connectrpc/connect"
import { authorizeAccount } from "dev/simulator/grpc/authorization"
import { SimulatorControl } from "dev/simulator/SimulatorControl"
import {
    CarInformation,
    ClimateSupport,
    DriverSide,
    HonkFlashSupport,
    LockSupport,
    UnlockSupport
} from "server/polestar/generated/car_information_pb"

export const addCarListService = (router: ConnectRouter, control: SimulatorControl): void => {
    router.rpc(CarInformation.method.getMyCars, (_request, context) => ({
        cars: authorizeAccount(control, context).cars.map(
            ({ vin, modelName, registration, isLeftHandDrive, hasSeatHeating = true, canFlashWithoutHorn = true }) => ({
                registrationPlate: registration,
                details: {
                    vin,
                    modelName,
                    driverSide: isLeftHandDrive ? DriverSide.LEFT : DriverSide.RIGHT,
                    honkFlashSupport: canFlashWithoutHorn ? HonkFlashSupport.INDEPENDENT : HonkFlashSupport.ONLY_TOGETHER,
                    locks: { lockSupport: LockSupport.NORMAL, unlockSupport: UnlockSupport.WHOLE_CAR, supportsBootUnlock: true },
                    climate: {
                        climateSupport: ClimateSupport.HEATING_AND_COOLING,
                        temperature: { selectable: true },
                        frontSeatsSelectable: hasSeatHeating,
                        rearSeatsSelectable: hasSeatHeating
                    }
                }
            })
        )
    }))
}
