import { makeAutoObservable, observableRef, reaction } from "mobx"
import { ClimateSettings, Seat, SeatLevel } from "models/climate"
import { ClimatePreset, NO_HEATING, restrictSettings, suggestPreset } from "models/climateChoice"
import { CommandAction } from "models/command"
import { isCommandSupported } from "models/commandDefinitions"
import { CarProfileStore } from "stores/car/CarProfileStore"
import { CarStateStore } from "stores/car/CarStateStore"
import { CLIMATE_RECORD } from "stores/car/climateRecord"
import { ClimateRunStore } from "stores/car/ClimateRunStore"
import { CommandStore } from "stores/car/CommandStore"
import { FreshnessStore } from "stores/car/FreshnessStore"
import { PersistenceDependencies, persistStore } from "stores/persistStore"

/** What a control shows. Only an `active` value is one that the car reports. */
export interface ClimateControl<Value> {
    value: Value
    status: "saved" | "unsent" | "sending" | "active"
}

interface ClimateStoreDependencies extends PersistenceDependencies {
    climateRunStore: ClimateRunStore
    commandStore: CommandStore
    freshnessStore: FreshnessStore
    profileStore: CarProfileStore
    signal: AbortSignal
    stateStore: CarStateStore
}

/** The owner's saved temperatures, seat levels and steering wheel heating. A change during a run also edits that run. */
export class ClimateStore {
    choice = CLIMATE_RECORD.defaults.choice

    constructor(private readonly dependencies: ClimateStoreDependencies) {
        makeAutoObservable<this, "dependencies">(this, { dependencies: false, choice: observableRef })
    }

    get quickHeatAction(): CommandAction {
        return this.createStartAction("heat")
    }

    /** The preset that started the run or, for a run that began elsewhere, the one that matches the car's mode. */
    get runningPreset(): ClimatePreset | null {
        const { climateRunStore, profileStore, stateStore } = this.dependencies
        const settings = climateRunStore.editedSettings ?? climateRunStore.reportedSettings
        const { lastPreset } = this.choice

        if (settings === null) {
            return null
        }

        if (profileStore.profile.capabilities.canSetTemperature !== false && settings.tempC === this.getPresetSettings(lastPreset).tempC) {
            return lastPreset
        }

        return stateStore.state?.climateMode === "cooling" ? "cool" : "heat"
    }

    /** The preset for a control that has room for only one. */
    get suggestedPreset(): ClimatePreset {
        const { freshnessStore, profileStore, stateStore } = this.dependencies
        const isReadingCurrent = freshnessStore.getFreshness("climate").status === "current"
        const preset = suggestPreset(stateStore.state && isReadingCurrent ? stateStore.state.cabinTempC : null) ?? this.choice.lastPreset

        return isCommandSupported(preset, profileStore.profile.capabilities) ? preset : "heat"
    }

    get steeringWheelControl(): ClimateControl<boolean> {
        return this.getControl("heat", (settings) => settings.isSteeringWheelHeated)
    }

    load(): Promise<void> {
        return persistStore(this, CLIMATE_RECORD, this.dependencies)
    }

    start(): void {
        const { commandStore, signal } = this.dependencies

        reaction(
            () => commandStore.latestTracker,
            (tracker) => {
                if (tracker?.command.type === "heat" || tracker?.command.type === "cool") {
                    this.handlePresetStart(tracker.command.type)
                }
            },
            { signal }
        )
    }

    /** Quick Cool heats neither the seats nor the steering wheel, which stay saved for Quick Heat. */
    getPresetSettings(preset: ClimatePreset): ClimateSettings {
        const settings = { ...(preset === "heat" ? this.choice : NO_HEATING), tempC: this.choice.tempCByPreset[preset] }

        return restrictSettings(settings, this.dependencies.profileStore.profile.capabilities)
    }

    createStartAction(preset: ClimatePreset): CommandAction {
        return { type: preset, params: this.getPresetSettings(preset) }
    }

    getTemperatureControl(preset: ClimatePreset): ClimateControl<number> {
        return preset === this.runningPreset
            ? this.getControl(preset, (settings) => settings.tempC)
            : { value: this.getPresetSettings(preset).tempC, status: "saved" }
    }

    getSeatControl(seat: Seat): ClimateControl<SeatLevel> {
        return this.getControl("heat", (settings) => settings.seatLevels[seat])
    }

    setTemperature(preset: ClimatePreset, tempC: number): void {
        const isRunning = preset === this.runningPreset

        this.choice = { ...this.choice, lastPreset: preset, tempCByPreset: { ...this.choice.tempCByPreset, [preset]: tempC } }

        if (isRunning) {
            this.dependencies.climateRunStore.addEdits({ tempC })
        }
    }

    setSeatLevel(seat: Seat, level: SeatLevel): void {
        this.choice = { ...this.choice, seatLevels: { ...this.choice.seatLevels, [seat]: level } }
        this.dependencies.climateRunStore.addEdits({ seatLevels: { [seat]: level } })
    }

    setSteeringWheelHeated(isSteeringWheelHeated: boolean): void {
        this.choice = { ...this.choice, isSteeringWheelHeated }
        this.dependencies.climateRunStore.addEdits({ isSteeringWheelHeated })
    }

    /** The command carries the saved choice, so it replaces any draft. */
    private handlePresetStart(lastPreset: ClimatePreset): void {
        this.choice = { ...this.choice, lastPreset }
        this.dependencies.climateRunStore.discardEdits()
    }

    /** A control that the run leaves off shows the value that is saved for `preset`. */
    private getControl<Value>(preset: ClimatePreset, getValue: (settings: ClimateSettings) => Value): ClimateControl<Value> {
        const { editedSettings, sentSettings, reportedSettings, isSendScheduled } = this.dependencies.climateRunStore
        const savedValue = getValue(this.getPresetSettings(preset))
        const reportedValue = reportedSettings && getValue(reportedSettings)

        // While the climate is being turned off, the car still reports its run.
        if (editedSettings === null || sentSettings === null) {
            return { value: savedValue, status: savedValue && savedValue === reportedValue ? "active" : "saved" }
        }

        const editedValue = getValue(editedSettings)
        const value = editedValue || savedValue

        if (editedValue !== getValue(sentSettings)) {
            return { value, status: isSendScheduled ? "sending" : "unsent" }
        }

        if (!editedValue && !reportedValue) {
            return { value, status: "saved" }
        }

        return { value, status: editedValue === reportedValue ? "active" : "sending" }
    }
}
