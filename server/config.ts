import { SECOND_MS } from "models/time"
import { z } from "zod"

const KEY_LENGTH_BYTES = 32
const MAX_PORT = 65535
const MAX_SHUTDOWN_DELAY_S = 300
const LOOPBACK_HOSTNAMES = ["localhost", "127.0.0.1", "[::1]"]

export interface OAuthClientConfig {
    clientId: string
    redirectUri: string
}

export interface ImageConfig {
    webClient: OAuthClientConfig
    apiUrl: string
    apiKey: string
}

export interface PolestarConfig {
    issuerUrl: string
    loginUrl: string
    discoveryUrl: string
    userAgent: string
    appClient: OAuthClientConfig
    images?: ImageConfig
}

export interface ListenAddress {
    host: string
    port: number
}

export interface Config extends ListenAddress {
    metricsAddress?: ListenAddress
    /** How long the server keeps serving after a stop signal, while its readiness check fails. */
    shutdownDelayMs: number
    trustedProxies?: string[]
    stationsFile?: string
    redisUrl?: string
    /** The first encrypts new tokens. */
    tokenEncryptionKeys: [Uint8Array, ...Uint8Array[]]
    polestar: PolestarConfig
}

const textSchema = z.string("is required")
const listSchema = textSchema.transform((text) => text.split(/\s*,\s*/))
const urlSchema = textSchema.pipe(z.url("must be an absolute URL"))

const createIntegerSchema = (max: number): z.ZodType<number> =>
    textSchema.refine((text) => /^\d+$/.test(text) && Number(text) <= max, `must be an integer from 0 to ${max}`).transform(Number)

// Passwords and tokens travel to these addresses.
const makerUrlSchema = urlSchema.pipe(
    z.string().refine((url) => {
        const { protocol, hostname } = new URL(url)

        return protocol === "https:" || (protocol === "http:" && LOOPBACK_HOSTNAMES.includes(hostname))
    }, "must use https, or http on a loopback address")
)

const keySchema = textSchema
    .refine(
        (text) => /^[\w+/-]+=*$/.test(text) && Buffer.from(text, "base64").length === KEY_LENGTH_BYTES,
        `must be ${KEY_LENGTH_BYTES} bytes in base64; create one with: openssl rand -base64 ${KEY_LENGTH_BYTES}`
    )
    .transform((text) => Uint8Array.from(Buffer.from(text, "base64")))

const hostSchema = z.union([z.ipv6(), z.hostname()], "must be an IP address or a host name, without a scheme or port")
const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], "must be the proxies' IP addresses or CIDR ranges, separated by commas")

const imageVariablesSchema = z.object({
    POLESTAR_WEB_CLIENT_ID: textSchema,
    POLESTAR_WEB_REDIRECT_URI: urlSchema,
    POLESTAR_API_URL: makerUrlSchema.transform((url) => url.replace(/\/+$/, "")),
    POLESTAR_IMAGE_API_KEY: textSchema
})

const variablesSchema = z.object({
    TOKEN_ENCRYPTION_KEY: listSchema.pipe(z.tuple([keySchema], keySchema)),
    POLESTAR_ISSUER_URL: makerUrlSchema,
    POLESTAR_LOGIN_URL: makerUrlSchema,
    POLESTAR_DISCOVERY_URL: makerUrlSchema,
    POLESTAR_CLIENT_ID: textSchema,
    POLESTAR_REDIRECT_URI: urlSchema,
    POLESTAR_USER_AGENT: textSchema.regex(/^[ -~]+$/, "must be printable ASCII"),
    HOST: hostSchema.default("127.0.0.1"),
    PORT: createIntegerSchema(MAX_PORT).default(4000),
    METRICS_HOST: hostSchema.default("127.0.0.1"),
    METRICS_PORT: createIntegerSchema(MAX_PORT).optional(),
    SHUTDOWN_DELAY_S: createIntegerSchema(MAX_SHUTDOWN_DELAY_S).default(0),
    TRUST_PROXY: listSchema.pipe(z.array(proxySchema)).optional(),
    STATIONS_FILE: textSchema.optional(),
    REDIS_URL: z.url({ protocol: /^rediss?$/, hostname: /./, error: "must be a redis:// or rediss:// URL" }).optional()
})

/** Throws an error that names each bad variable. A blank variable counts as unset. The image variables are set together or not at all. */
export const parseConfig = (environment: Record<string, string | undefined>): Config => {
    const input = Object.fromEntries(Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]))
    const hasImageVariable = Object.keys(imageVariablesSchema.shape).some((name) => input[name])
    const { data: variables, error } = variablesSchema.safeParse(input)
    const { data: imageVariables, error: imageError } = imageVariablesSchema.optional().safeParse(hasImageVariable ? input : undefined)

    if (error || imageError) {
        const issues = [...(error?.issues ?? []), ...(imageError?.issues ?? [])]

        throw new Error(["Invalid configuration:", ...issues.map(({ path, message }) => `  ${String(path[0])} ${message}`)].join("\n"))
    }

    return {
        host: variables.HOST,
        port: variables.PORT,
        metricsAddress: variables.METRICS_PORT === undefined ? undefined : { host: variables.METRICS_HOST, port: variables.METRICS_PORT },
        shutdownDelayMs: variables.SHUTDOWN_DELAY_S * SECOND_MS,
        trustedProxies: variables.TRUST_PROXY,
        stationsFile: variables.STATIONS_FILE,
        redisUrl: variables.REDIS_URL,
        tokenEncryptionKeys: variables.TOKEN_ENCRYPTION_KEY,
        polestar: {
            issuerUrl: variables.POLESTAR_ISSUER_URL,
            loginUrl: variables.POLESTAR_LOGIN_URL,
            discoveryUrl: variables.POLESTAR_DISCOVERY_URL,
            userAgent: variables.POLESTAR_USER_AGENT,
            appClient: { clientId: variables.POLESTAR_CLIENT_ID, redirectUri: variables.POLESTAR_REDIRECT_URI },
            images: imageVariables && {
                webClient: { clientId: imageVariables.POLESTAR_WEB_CLIENT_ID, redirectUri: imageVariables.POLESTAR_WEB_REDIRECT_URI },
                apiUrl: imageVariables.POLESTAR_API_URL,
                apiKey: imageVariables.POLESTAR_IMAGE_API_KEY
            }
        }
    }
}
