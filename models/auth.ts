import { isoTimeSchema } from "models/time"
import { z } from "zod"

const MOBILE_NUMBER_PATTERN = /^\+?\d{6,17}$/
/** The "(0)" of "+44 (0)7700", spaces, punctuation, dashes, and the direction marks in a number copied from Contacts. */
const NUMBER_FORMATTING_PATTERN = /(?!^)\(0\)|[\s()./\-\u200e-\u2015\u202a-\u202e]/g

const normalizeUsername = (text: string): string => {
    const mobileNumber = text.replace(NUMBER_FORMATTING_PATTERN, "")

    return MOBILE_NUMBER_PATTERN.test(mobileNumber) ? mobileNumber : text.toLowerCase()
}

const usernameSchema = z
    .string()
    .trim()
    .max(254)
    .overwrite(normalizeUsername)
    .refine((text) => z.regexes.unicodeEmail.test(text) || MOBILE_NUMBER_PATTERN.test(text), "Invalid email address or mobile number")

export const credentialsSchema = z.object({
    /** The account's username: an email address or a mobile number. */
    email: usernameSchema,
    password: z.string().min(1).max(1024)
})
export type Credentials = z.infer<typeof credentialsSchema>

/** A `background` token reads cars and their state, refreshes itself and signs out. */
export type TokenScope = "full" | "background"

const tokenPairSchema = z.object({ accessToken: z.string().min(1), refreshToken: z.string().min(1) })
export type TokenPair = z.infer<typeof tokenPairSchema>

export const tokensSchema = z.object({
    accountId: z.string().min(1),
    ...tokenPairSchema.shape,
    /** Applies to both access tokens. */
    expiresAt: isoTimeSchema,
    /** Absent after a refresh with a background token, whose new pair is `accessToken` and `refreshToken`. */
    background: tokenPairSchema.optional()
})
export type Tokens = z.infer<typeof tokensSchema>

/** The body of a refresh and of a sign-out. `refreshToken` has either scope. */
export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1), backgroundRefreshToken: z.string().optional() })
export type RefreshRequest = z.infer<typeof refreshRequestSchema>
