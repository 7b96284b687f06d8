import { createContext } from "react"
import { NativeViews } from "services/NativeViews"

export const NativeViewsContext = createContext<NativeViews | null>(null)
