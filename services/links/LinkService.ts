import { LauncherShortcut } from "models/appLink"

export interface LinkService {
    /** Returns `null` if the build configuration names none. */
    getPrivacyPolicyUrl(): string | null
    /** Opens `url` in another app. Rejects if no app handles it. */
    openUrl(url: string): Promise<void>
    setLauncherShortcuts(shortcuts: LauncherShortcut[]): void
}
