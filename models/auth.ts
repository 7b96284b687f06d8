import { isoTimeSchema } from "models/time"
import { z } from "zod"

export const credentialsSchema = z.object({
    email: z.string().trim().toLowerCase().max(254).regex(z.regexes.unicodeEmail, "Invalid email address"),
    password: z.string().min(1).max(1024)
})
export type Credentials = z.infer<typeof credentialsSchema>

export const tokensSchema = z.object({
    accountId: z.string().min(1),
    accessToken: z.string().min(1),
    refreshToken: z.string().min(1),
    expiresAt: isoTimeSchema
})
export type Tokens = z.infer<typeof tokensSchema>

export const refreshRequestSchema = tokensSchema.pick({ refreshToken: true })
