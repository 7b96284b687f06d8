import Config from "react-native-config"

export const getPrivacyPolicyUrl = (): string | null => Config.PRIVACY_POLICY_URL?.trim() || null
