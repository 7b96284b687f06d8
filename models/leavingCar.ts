/** How long the iOS automation waits before its one read: time to plug in, and for the car's first report. */
export const AUTOMATION_WAIT_SECONDS = 120
