import { compareStructural } from "mobx"

/** A setting takes the backup's value only while it has its default on this phone. Counts the outcomes across calls. */
export class SettingMerger {
    restoredCount = 0
    /** Settings that the owner has set to one value on this phone and to another in the backup. */
    conflictCount = 0

    /** Returns the fields of `imported` that `stored` should take. */
    selectChanges<Fields extends object>(stored: NoInfer<Fields>, imported: NoInfer<Partial<Fields>>, defaults: Fields): Partial<Fields> {
        const changes: Partial<Fields> = {}

        for (const key of Object.keys(imported) as (keyof Fields)[]) {
            if (compareStructural(imported[key], stored[key]) || compareStructural(imported[key], defaults[key])) {
                continue
            }

            if (compareStructural(stored[key], defaults[key])) {
                changes[key] = imported[key]
                this.restoredCount++
            } else {
                this.conflictCount++
            }
        }

        return changes
    }
}
