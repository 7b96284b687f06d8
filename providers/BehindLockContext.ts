import { createContext } from "react"

/** `true` inside the account's screens while the lock screen covers them. */
export const BehindLockContext = createContext(false)
