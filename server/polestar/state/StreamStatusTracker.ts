import { STATE_GROUPS, StateGroup } from "models/carState"
import { ServerError } from "server/ServerError"

/** `connecting`: not yet subscribed, or ended after a message. `failed`: ended without a message. */
export type StreamStatus = "connecting" | "streaming" | "failed" | "refused" | "unauthenticated"

/** The status of each group's maker stream on one live connection. */
export class StreamStatusTracker {
    private readonly statusByGroup = new Map<StateGroup, StreamStatus>()
    private announcedGroups: StateGroup[] = STATE_GROUPS
    private hasStreamed = false
    private announcementTimer: NodeJS.Timeout | undefined

    /** Once any group has streamed, `onChange` receives the streaming groups `announcementDelayMs` after they change. */
    constructor(
        private readonly announcementDelayMs: number,
        private readonly onChange: (streamingGroups: StateGroup[]) => void,
        private readonly signal: AbortSignal
    ) {
        signal.addEventListener("abort", () => clearTimeout(this.announcementTimer))
    }

    setStatus(group: StateGroup, status: StreamStatus): void {
        const hasChanged = this.statusByGroup.get(group) !== status

        this.statusByGroup.set(group, status)
        this.hasStreamed ||= status === "streaming"

        if (hasChanged && this.hasStreamed && !this.signal.aborted) {
            this.announcementTimer ??= setTimeout(() => this.announceChange(), this.announcementDelayMs)
        }
    }

    /** Throws when the connection cannot continue. One service can reject a valid token, so only a majority proves it invalid. */
    assertAvailable(): void {
        const offeredCount = STATE_GROUPS.length - this.listGroups("refused").length

        if (this.listGroups("unauthenticated").length > offeredCount / 2) {
            throw new ServerError("invalidToken", "The maker rejected the access token")
        }

        if (this.listGroups("connecting", "streaming").length === 0) {
            throw new ServerError("makerUnavailable", "No state stream of the maker is available")
        }
    }

    private listGroups(...statuses: StreamStatus[]): StateGroup[] {
        return STATE_GROUPS.filter((group) => statuses.includes(this.statusByGroup.get(group) ?? "connecting"))
    }

    private announceChange(): void {
        const groups = this.listGroups("streaming")

        this.announcementTimer = undefined

        if (groups.join() !== this.announcedGroups.join()) {
            this.announcedGroups = groups
            this.onChange(groups)
        }
    }
}
