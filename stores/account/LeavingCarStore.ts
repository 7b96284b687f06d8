import { makeAutoObservable, observableRef, reaction, runInAction } from "mobx"
import { BluetoothDevice, bluetoothDeviceSchema } from "services/bluetooth/Bluetooth"
import { Services } from "services/Services"
import { defineRecord } from "services/storage/StoredRecord"
import { WakeUpStore } from "stores/account/WakeUpStore"
import { ClockStore } from "stores/ClockStore"
import { DeviceStore } from "stores/DeviceStore"
import { PersistenceDependencies, persistStore } from "stores/persistStore"
import { createErrorLogger } from "utils/logging"
import { z } from "zod"

const logError = createErrorLogger("LeavingCarStore")

const LEAVING_CAR_RECORD = defineRecord({
    key: "leavingCar",
    kind: "ownerData",
    schema: z.object({ carDevices: z.array(bluetoothDeviceSchema).default([]), lastRunAt: z.number().nullable().default(null) }).prefault({})
})

interface LeavingCarStoreDependencies extends PersistenceDependencies, Pick<Services, "bluetooth"> {
    clockStore: ClockStore
    deviceStore: DeviceStore
    signal: AbortSignal
    wakeUpStore: WakeUpStore
}

/** The refresh on leaving the car: when it last ran and, on Android, the Bluetooth devices that start it. */
export class LeavingCarStore {
    carDevices = LEAVING_CAR_RECORD.defaults.carDevices
    lastRunAt = LEAVING_CAR_RECORD.defaults.lastRunAt
    /** `null` until `refreshDevices` has run. */
    hasPermission: boolean | null = null
    hasRequestedPermission = false
    pairedDevices: BluetoothDevice[] = []

    constructor(private readonly dependencies: LeavingCarStoreDependencies) {
        makeAutoObservable<this, "dependencies">(this, { dependencies: false, carDevices: observableRef, pairedDevices: observableRef })
    }

    /** A chosen device stays listed while it is not paired, so that the owner can turn it off. */
    get listedDevices(): BluetoothDevice[] {
        return [...this.pairedDevices, ...this.carDevices.filter((chosen) => !this.pairedDevices.some(({ address }) => address === chosen.address))]
    }

    load(): Promise<void> {
        return persistStore(this, LEAVING_CAR_RECORD, this.dependencies)
    }

    start(): void {
        const { bluetooth, deviceStore, signal } = this.dependencies

        reaction(
            () => this.carDevices,
            (devices) => bluetooth.setCarDevices(devices.map(({ address }) => address)),
            { fireImmediately: true, signal }
        )

        // Android can revoke the permission at any time, after which it reports no disconnection.
        reaction(
            () => deviceStore.isForeground,
            (isForeground) => isForeground && this.carDevices.length > 0 && this.refreshDevices(),
            { fireImmediately: true, signal }
        )
    }

    isCarDevice(device: BluetoothDevice): boolean {
        return this.carDevices.some(({ address }) => address === device.address)
    }

    setCarDevice(device: BluetoothDevice, isCar: boolean): void {
        const otherDevices = this.carDevices.filter(({ address }) => address !== device.address)

        this.carDevices = isCar ? [...otherDevices, device] : otherDevices
    }

    async refreshDevices(): Promise<void> {
        const { bluetooth } = this.dependencies
        const hasPermission = await bluetooth.hasPermission()
        const pairedDevices = hasPermission ? await bluetooth.listPairedDevices().catch(logError) : []

        runInAction(() => {
            this.hasPermission = hasPermission
            this.pairedDevices = pairedDevices ?? []
        })
    }

    /** After a refusal, the system's settings are the dependable way to grant the permission. */
    async requestOrOpenSettings(): Promise<void> {
        const { bluetooth, deviceStore } = this.dependencies

        if (this.hasRequestedPermission) {
            return bluetooth.openSettings()
        }

        await deviceStore.runSystemPrompt(() => bluetooth.requestPermission())
        await this.refreshDevices()
        runInAction(() => (this.hasRequestedPermission = true))
    }

    handleCarLeft(): void {
        this.lastRunAt = this.dependencies.clockStore.getTime()
        this.dependencies.wakeUpStore.watchForCharge()
    }
}
