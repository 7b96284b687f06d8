import { faShieldHalved } from "@fortawesome/free-solid-svg-icons/faShieldHalved"
import LinkRow from "components/LinkRow"
import { useStore } from "hooks/useStore"
import { ReactElement } from "react"
import { translate } from "utils/i18n"

const PrivacyPolicyRow = (): ReactElement | null => {
    const { linkStore, services } = useStore()
    const url = services.links.getPrivacyPolicyUrl()
    const title = translate("About_PrivacyPolicy")

    return url === null ? null : <LinkRow icon={faShieldHalved} title={title} onPress={() => linkStore.openExternalUrl(url, title)} />
}

export default PrivacyPolicyRow
