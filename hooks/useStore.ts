import { useRequiredContext } from "hooks/useRequiredContext"
import { AccountStoreContext, SelectedCarContext, StoreContext } from "providers/StoreContext"
import { AccountStore } from "stores/account/AccountStore"
import { CarStore } from "stores/car/CarStore"
import { RootStore } from "stores/RootStore"

export const useStore = (): RootStore => useRequiredContext(StoreContext, "StoreContext")

export const useAccountStore = (): AccountStore => useRequiredContext(AccountStoreContext, "AccountStoreContext")

export const useSelectedCar = (): CarStore => useRequiredContext(SelectedCarContext, "SelectedCarContext")
