import { createContext } from "react"
import { AccountStore } from "stores/AccountStore"
import { RootStore } from "stores/RootStore"

export const StoreContext = createContext<RootStore | null>(null)

/** Provided only while an account is signed in. */
export const AccountStoreContext = createContext<AccountStore | null>(null)
