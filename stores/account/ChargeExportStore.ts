import { makeAutoObservable, observableRef, runInAction } from "mobx"
import { compareByStartTime } from "models/charges/charge"
import { Month } from "models/month"
import { Services } from "services/Services"
import { ChargeArchive } from "services/storage/ChargeArchive"
import { getStoredCar, listStoredCars, OwnerDataDependencies } from "stores/account/backup/storedCars"
import { ExportStatus, FileTransferStore } from "stores/account/FileTransferStore"
import { PREFERENCES_RECORD } from "stores/car/CarProfileStore"
import { ChargeCsvRow, formatChargesCsv } from "utils/formatChargesCsv"

interface ChargeExportStoreDependencies extends OwnerDataDependencies, Pick<Services, "region"> {
    fileTransferStore: FileTransferStore
}

export interface CarMonths {
    vin: string
    months: Month[]
}

/** Saves charges as a CSV file. */
export class ChargeExportStore {
    /** The cars that have charges, also hidden and unlisted ones, or `null` until `loadCars` has listed them. */
    cars: CarMonths[] | null = null
    hasLoadFailed = false

    constructor(private readonly dependencies: ChargeExportStoreDependencies) {
        makeAutoObservable<this, "dependencies">(this, { dependencies: false, cars: observableRef })
    }

    async loadCars(): Promise<void> {
        this.cars = null
        this.hasLoadFailed = false

        try {
            const storedCars = await listStoredCars(this.dependencies)
            const cars = await Promise.all(
                storedCars.map(async ({ vin, recordStorage }) => ({ vin, months: await new ChargeArchive(recordStorage).listMonths() }))
            )

            runInAction(() => (this.cars = cars.filter(({ months }) => months.length > 0)))
        } catch {
            runInAction(() => (this.hasLoadFailed = true))
        }
    }

    /** `monthPrefix` is a month ("2027-01"), a year ("2027") or, for everything, empty. */
    exportCharges(vins: string[], monthPrefix: string): Promise<ExportStatus> {
        const { fileTransferStore, region, settingsStore } = this.dependencies

        return fileTransferStore.exportFile("csv", async () => {
            const rowsByCar = await Promise.all(vins.map((vin) => this.readRows(vin, monthPrefix)))
            const rows = rowsByCar.flat().sort((first, second) => compareByStartTime(first.charge, second.charge))
            const text = formatChargesCsv(rows, settingsStore.units, region.getSeparators())

            return { name: `ursa-charges-${monthPrefix || "all"}.csv`, mimeType: "text/csv", text }
        })
    }

    private async readRows(vin: string, monthPrefix: string): Promise<ChargeCsvRow[]> {
        const { listedCar, recordStorage, chargeHistoryStore } = getStoredCar(vin, this.dependencies)
        const { nickname, enteredCapacityKwh, reportedCapacityKwh } = await recordStorage.read(PREFERENCES_RECORD)
        const charges = await chargeHistoryStore.readCharges((month) => month.startsWith(monthPrefix))

        return charges.map((charge) => ({
            charge,
            carName: listedCar?.profile.nickname ?? (nickname || vin),
            capacityKwh: listedCar?.profileStore.capacityKwh ?? enteredCapacityKwh ?? reportedCapacityKwh,
            locationName: this.dependencies.savedLocationStore.findLocation(charge.locationId)?.name ?? null
        }))
    }
}
