/** Ends a subscription, a reaction or a timer. */
export type Disposer = () => void
