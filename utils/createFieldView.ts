import { computed, untracked } from "mobx"

/** Returns a view of the current `getValue()`. An observer of the view reacts only to the fields that it has read. */
export const createFieldView = <Value extends object>(getValue: () => Value): Value =>
    new Proxy(untracked(getValue), { get: (_firstValue, field) => computed(() => Reflect.get(getValue(), field)).get() })
