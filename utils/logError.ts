/** Records a failure that the app recovers from. The log stays on the device. */
export const logError = (error: unknown): void => console.warn(error)
