/** The client identities that the simulator accepts. */
export const APP_CLIENT = { clientId: "simulator-app", redirectUri: "simulator-app://callback" }
export const WEB_CLIENT = { clientId: "simulator-web", redirectUri: "https://simulator.invalid/callback" }
export const GRPC_USER_AGENT = "grpc-simulator/1.0"
export const IMAGE_API_KEY = "simulator-image-key"
