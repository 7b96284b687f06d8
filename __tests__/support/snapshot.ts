import { FakeServices } from "dev/fakes/createFakeServices"

/** Returns the selected car of the latest snapshot, or `null`. */
export const getSnapshotCar = ({ recorded }: Pick<FakeServices, "recorded">) => {
    const { cars, selectedCarId } = recorded.snapshots.at(-1)

    return cars.find(({ carId }) => carId === selectedCarId) ?? null
}
