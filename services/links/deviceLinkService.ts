import { Linking } from "react-native"
import { getPrivacyPolicyUrl } from "services/config/privacyPolicyUrl"
import { LinkService } from "services/links/LinkService"
import PlatformBridge from "services/platformBridge/NativePlatformBridge"

export const deviceLinkService: LinkService = {
    getPrivacyPolicyUrl,
    openUrl: (url) => Linking.openURL(url),
    setLauncherShortcuts: (shortcuts) => PlatformBridge.setLauncherShortcuts(JSON.stringify(shortcuts))
}
