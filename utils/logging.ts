/** Returns a function that records, under `tag`, a failure that the app recovers from. The log stays on the device. */
export const createErrorLogger =
    (tag: string) =>
    (error: unknown): void =>
        console.warn(`${tag}:`, error)
