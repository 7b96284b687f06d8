import { tokensSchema } from "models/auth"
import { Api } from "services/api/Api"
import { ApiError, getErrorCode } from "services/api/ApiError"
import { createHttpClient, FetchFunction } from "services/api/httpClient"
import { readLiveStream } from "services/api/liveStream"
import {
    tolerantCarListSchema,
    tolerantCommandResultSchema,
    tolerantStateUpdateSchema,
    tolerantStationListSchema
} from "services/api/responseSchemas"

/** `baseUrl` has no trailing slash. */
export const createHttpApi = (baseUrl: string, WebSocketClass: typeof WebSocket, fetchFunction: FetchFunction = fetch): Api => {
    const { requestJson, requestText, subscribeToServerTime } = createHttpClient(baseUrl, fetchFunction)

    return {
        subscribeToServerTime,

        signIn: (credentials) =>
            requestJson("/auth/sign-in", tokensSchema, { body: credentials }).catch((error) => {
                // A sign-in presents no token, so its 401 with an unknown code rejects the credentials.
                throw getErrorCode(error) === "invalidToken" ? new ApiError("invalidCredentials") : error
            }),

        refreshTokens: (refreshToken, backgroundRefreshToken) =>
            requestJson("/auth/refresh", tokensSchema, { body: { refreshToken, backgroundRefreshToken } }),

        signOut: async (refreshToken, backgroundRefreshToken) => {
            await requestText("/auth/sign-out", { body: { refreshToken, backgroundRefreshToken } })
        },

        getCars: async (accessToken) => (await requestJson("/cars", tolerantCarListSchema, { accessToken })).cars,

        getCarState: (accessToken, vin, groups) =>
            requestJson(`/cars/${vin}/state${groups ? `?groups=${groups.join(",")}` : ""}`, tolerantStateUpdateSchema, { accessToken }),

        sendCommand: (accessToken, vin, request) => requestJson(`/cars/${vin}/commands`, tolerantCommandResultSchema, { accessToken, body: request }),

        getCommandResult: (accessToken, vin, commandId, waitMs = 0) =>
            requestJson(`/cars/${vin}/commands/${commandId}?waitMs=${waitMs}`, tolerantCommandResultSchema, { accessToken }),

        getStations: (accessToken, vin, { lat, lon, minPowerKw }) =>
            requestJson(`/cars/${vin}/stations?lat=${lat}&lon=${lon}&minPowerKw=${minPowerKw}`, tolerantStationListSchema, { accessToken }),

        openLiveStream: async (accessToken, vin, listener, signal) => {
            if (!signal.aborted) {
                await readLiveStream(new WebSocketClass(`${baseUrl.replace(/^http/, "ws")}/cars/${vin}/live`), accessToken, listener, signal)
            }
        }
    }
}
