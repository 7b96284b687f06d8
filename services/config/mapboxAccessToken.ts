import Config from "react-native-config"

export const getMapboxAccessToken = (): string | null => Config.MAPBOX_ACCESS_TOKEN?.trim() || null
