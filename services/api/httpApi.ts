import { tokensSchema } from "models/auth"
import { carListSchema } from "models/car"
import { carStateUpdateSchema } from "models/carState"
import { commandResultSchema } from "models/command"
import { stationListSchema } from "models/station"
import { Api } from "services/api/Api"
import { createHttpClient, FetchFunction } from "services/api/httpClient"
import { readLiveStream } from "services/api/liveStream"

/** `baseUrl` has no trailing slash. */
export const createHttpApi = (baseUrl: string, WebSocketClass: typeof WebSocket, fetchFunction: FetchFunction = fetch): Api => {
    const { requestJson, requestText } = createHttpClient(baseUrl, fetchFunction)

    return {
        signIn: (credentials) => requestJson("/auth/sign-in", tokensSchema, { body: credentials }),

        refreshTokens: (refreshToken) => requestJson("/auth/refresh", tokensSchema, { body: { refreshToken } }),

        signOut: async (refreshToken) => {
            await requestText("/auth/sign-out", { body: { refreshToken } })
        },

        getCars: async (accessToken) => (await requestJson("/cars", carListSchema, { accessToken })).cars,

        getCarState: (accessToken, vin, groups) =>
            requestJson(`/cars/${vin}/state${groups ? `?groups=${groups.join(",")}` : ""}`, carStateUpdateSchema, { accessToken }),

        sendCommand: (accessToken, vin, request) => requestJson(`/cars/${vin}/commands`, commandResultSchema, { accessToken, body: request }),

        getCommandResult: (accessToken, vin, commandId) => requestJson(`/cars/${vin}/commands/${commandId}`, commandResultSchema, { accessToken }),

        getStations: (accessToken, vin, { lat, lon }) =>
            requestJson(`/cars/${vin}/stations?lat=${lat}&lon=${lon}`, stationListSchema, { accessToken }),

        openLiveStream: async (accessToken, vin, listener, signal) => {
            if (!signal.aborted) {
                await readLiveStream(new WebSocketClass(`${baseUrl.replace(/^http/, "ws")}/cars/${vin}/live`), accessToken, listener, signal)
            }
        }
    }
}
