import { z } from "zod"

export const bluetoothDeviceSchema = z.object({ address: z.string(), name: z.string() })
export type BluetoothDevice = z.infer<typeof bluetoothDeviceSchema>

/** Android only. On iOS, the owner's Shortcuts automation observes the car's Bluetooth. */
export interface Bluetooth {
    hasPermission(): Promise<boolean>
    requestPermission(): Promise<void>
    /** Needs the permission. The list is empty while Bluetooth is off. */
    listPairedDevices(): Promise<BluetoothDevice[]>
    /** Replaces the devices whose disconnection starts Ursa. */
    setCarDevices(addresses: string[]): void
    openSettings(): Promise<void>
}
