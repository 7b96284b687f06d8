import { computed, computedStruct, makeObservable } from "mobx"
import { OwnedCar } from "models/car"
import { SnapshotEntry } from "models/displaySnapshot"
import { CarKnowledge } from "models/freshness"
import { Units } from "models/units"
import { buildTimeline } from "services/snapshot/buildTimeline"
import { CarProfileStore } from "stores/car/CarProfileStore"
import { FreshnessStore } from "stores/car/FreshnessStore"
import { ClockStore } from "stores/ClockStore"
import { SettingsStore } from "stores/SettingsStore"

interface TimelineInputs {
    car: OwnedCar
    knowledge: CarKnowledge | null
    units: Units
    /** The texts hold local times. */
    timezoneOffset: number
}

interface TimelineStoreDependencies {
    clockStore: ClockStore
    freshnessStore: FreshnessStore
    profileStore: CarProfileStore
    settingsStore: SettingsStore
}

/** A car's texts for widgets, watches and car displays. They are costly to build, so another car's update leaves them as they are. */
export class TimelineStore {
    constructor(private readonly dependencies: TimelineStoreDependencies) {
        makeObservable(this, { inputs: computedStruct, timeline: computed })
    }

    /** Compared structurally, so that a poll that changes nothing builds no timeline. */
    get inputs(): TimelineInputs {
        const { clockStore, freshnessStore, profileStore, settingsStore } = this.dependencies

        return {
            car: profileStore.profile,
            knowledge: freshnessStore.knowledge,
            units: settingsStore.units,
            timezoneOffset: new Date(clockStore.now).getTimezoneOffset()
        }
    }

    get timeline(): SnapshotEntry[] {
        const { clockStore } = this.dependencies
        const { car, knowledge, units } = this.inputs

        return knowledge
            ? buildTimeline({ ...knowledge, car, units, toDeviceTime: (time) => clockStore.toDeviceTime(time) }, clockStore.getTime())
            : []
    }
}
