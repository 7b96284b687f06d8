import { useFocusEffect } from "@react-navigation/native"
import { useAccountStore } from "hooks/useStore"
import { StateGroup } from "models/carState"
import { useCallback } from "react"

/** Keeps `groups` of the selected car current while the calling screen is focused. Pass a constant: a new array registers again. */
export const useDisplayedGroups = (groups: readonly StateGroup[]): void => {
    const { visibilityStore } = useAccountStore()

    useFocusEffect(useCallback(() => visibilityStore.addDisplayedGroups(groups), [visibilityStore, groups]))
}
