import Footnote from "components/Footnote"
import { useAccountStore, useSelectedCar } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement } from "react"

/** Names the selected car on a screen without the car switcher, if the owner has several. */
const CarNameCaption = (): ReactElement | null => {
    const { carListStore } = useAccountStore()
    const { profile } = useSelectedCar()

    return carListStore.visibleCars.length > 1 ? <Footnote text={profile.nickname} isHeading /> : null
}

export default observer(CarNameCaption)
