import { createSampleCharges, SAMPLE_HOME } from "dev/history/sampleCharges"
import { TEST_VINS } from "dev/testLogins"
import { reaction } from "mobx"
import { RootStore } from "stores/RootStore"

const SAMPLE_DAY_COUNT = 183
const LAST_ODOMETER_KM = 18_340

/** Gives the simulator's charging car six months of charges and a saved Home, whenever its account opens without a saved location. */
export const seedSampleHistory = ({ authStore, clockStore, signal }: RootStore): void => {
    reaction(
        () => authStore.accountStore?.carListStore.cars.find(({ vin }) => vin === TEST_VINS.charging),
        (car) => {
            const savedLocationStore = authStore.accountStore?.savedLocationStore

            if (car && savedLocationStore?.locations.length === 0) {
                savedLocationStore.importLocations([SAMPLE_HOME])
                car.chargeHistoryStore.importCharges(createSampleCharges(clockStore.getTime(), SAMPLE_DAY_COUNT, LAST_ODOMETER_KM))
            }
        },
        { signal }
    )
}
