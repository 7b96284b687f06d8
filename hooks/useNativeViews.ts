import { useRequiredContext } from "hooks/useRequiredContext"
import { NativeViewsContext } from "providers/NativeViewsContext"
import { NativeViews } from "services/NativeViews"

export const useNativeViews = (): NativeViews => useRequiredContext(NativeViewsContext, "NativeViewsContext")
