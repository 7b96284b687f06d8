import { AlertType } from "models/carAlert"

export const URL_PREFIX = "ursa://"

/** `heat` and `lock` open the screen with that control. Any web page can open a link, so none sends a command. */
const LINK_DESTINATIONS = ["overview", "charging", "heat", "lock"] as const
export type LinkDestination = (typeof LINK_DESTINATIONS)[number]

export const SHORTCUT_IDS = ["heat", "lock"] as const

const LINK_PATTERN = new RegExp(`^${URL_PREFIX}(\\w+)/?(?:\\?car=([\\w-]+))?$`, "i")

export interface AppLink {
    destination: LinkDestination
    /** `null` keeps the selected car. */
    carId: string | null
}

/** An entry in the menu of the app's icon. */
export interface LauncherShortcut {
    id: (typeof SHORTCUT_IDS)[number]
    label: string
    url: string
}

export const getAlertDestination = (type: AlertType): LinkDestination => (type === "unsecured" || type === "lowTyre" ? "overview" : "charging")

export const buildLinkUrl = ({ destination, carId }: AppLink): string => URL_PREFIX + destination + (carId === null ? "" : `?car=${carId}`)

/** Returns `null` if `url` is not one of Ursa's links. */
export const parseLinkUrl = (url: string): AppLink | null => {
    const [, path, carId = null] = LINK_PATTERN.exec(url.trim()) ?? []
    const destination = LINK_DESTINATIONS.find((candidate) => candidate === path?.toLowerCase())

    return destination ? { destination, carId } : null
}
