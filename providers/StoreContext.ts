import { createContext } from "react"
import { AccountStore } from "stores/account/AccountStore"
import { CarStore } from "stores/car/CarStore"
import { RootStore } from "stores/RootStore"

export const StoreContext = createContext<RootStore | null>(null)

/** Provided only while an account is signed in. */
export const AccountStoreContext = createContext<AccountStore | null>(null)

/** Provided only while a car is selected. */
export const SelectedCarContext = createContext<CarStore | null>(null)
