import { tokensSchema } from "models/auth"
import { carListSchema } from "models/car"
import { carStateUpdateSchema } from "models/carState"
import { commandResultSchema } from "models/command"
import { stationListSchema } from "models/station"
import { Api } from "services/api/Api"
import { requestJson, requestText } from "services/api/httpClient"
import { readLiveStream } from "services/api/liveStream"

/** `baseUrl` has no trailing slash. */
export const createHttpApi = (baseUrl: string, WebSocketClass: typeof WebSocket): Api => ({
    signIn: (credentials) => requestJson(`${baseUrl}/auth/sign-in`, tokensSchema, { body: credentials }),

    refreshTokens: (refreshToken) => requestJson(`${baseUrl}/auth/refresh`, tokensSchema, { body: { refreshToken } }),

    signOut: async (refreshToken) => {
        await requestText(`${baseUrl}/auth/sign-out`, { body: { refreshToken } })
    },

    getCars: async (accessToken) => (await requestJson(`${baseUrl}/cars`, carListSchema, { accessToken })).cars,

    getCarState: (accessToken, vin, groups) =>
        requestJson(`${baseUrl}/cars/${vin}/state${groups ? `?groups=${groups.join(",")}` : ""}`, carStateUpdateSchema, { accessToken }),

    sendCommand: (accessToken, vin, request) => requestJson(`${baseUrl}/cars/${vin}/commands`, commandResultSchema, { accessToken, body: request }),

    getCommandResult: (accessToken, vin, commandId) =>
        requestJson(`${baseUrl}/cars/${vin}/commands/${commandId}`, commandResultSchema, { accessToken }),

    getStations: (accessToken, vin, { lat, lon }) =>
        requestJson(`${baseUrl}/cars/${vin}/stations?lat=${lat}&lon=${lon}`, stationListSchema, { accessToken }),

    openLiveStream: async (accessToken, vin, listener, signal) => {
        if (!signal.aborted) {
            await readLiveStream(new WebSocketClass(`${baseUrl.replace(/^http/, "ws")}/cars/${vin}/live`), accessToken, listener, signal)
        }
    }
})
