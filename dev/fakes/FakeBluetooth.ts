import { Bluetooth, BluetoothDevice } from "services/bluetooth/Bluetooth"

export class FakeBluetooth implements Bluetooth {
    isGranted = false
    isPromptAccepted = true
    carAddresses: string[] = []
    openSettingsCount = 0
    pairedDevices: BluetoothDevice[] = [
        { address: "00:00:5E:00:53:01", name: "Polestar" },
        { address: "00:00:5E:00:53:02", name: "Headphones" }
    ]

    async hasPermission(): Promise<boolean> {
        return this.isGranted
    }

    async requestPermission(): Promise<void> {
        this.isGranted = this.isPromptAccepted
    }

    async listPairedDevices(): Promise<BluetoothDevice[]> {
        if (!this.isGranted) {
            throw new Error("listPairedDevices needs the BLUETOOTH_CONNECT permission")
        }

        return this.pairedDevices
    }

    setCarDevices(addresses: string[]): void {
        this.carAddresses = addresses
    }

    async openSettings(): Promise<void> {
        this.openSettingsCount += 1
    }
}
