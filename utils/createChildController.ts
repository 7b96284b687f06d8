/** Returns a controller that also aborts with `parentSignal`. React Native has no `AbortSignal.any`. */
export const createChildController = (parentSignal: AbortSignal): AbortController => {
    const controller = new AbortController()
    const abortChild = (): void => controller.abort()

    parentSignal.addEventListener("abort", abortChild)
    controller.signal.addEventListener("abort", () => parentSignal.removeEventListener("abort", abortChild))

    if (parentSignal.aborted) {
        abortChild()
    }

    return controller
}
