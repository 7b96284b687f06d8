import { useRequiredContext } from "hooks/useRequiredContext"
import { AccountStoreContext, StoreContext } from "providers/StoreContext"
import { AccountStore } from "stores/AccountStore"
import { RootStore } from "stores/RootStore"

export const useStore = (): RootStore => useRequiredContext(StoreContext, "StoreContext")

export const useAccountStore = (): AccountStore => useRequiredContext(AccountStoreContext, "AccountStoreContext")
