import { WatchReply } from "models/watchMessage"

/** Validates and runs a watch's request. It calls `sendReply` once and never rejects. */
export type WatchRequestHandler = (requestJson: string, sendReply: (reply: WatchReply) => void) => Promise<void>

export interface WatchLink {
    registerRequestHandler(handleRequest: WatchRequestHandler): void
    sendSnapshot(snapshotJson: string): void
}
