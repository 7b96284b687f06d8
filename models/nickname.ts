import { normalizeName } from "models/normalizeName"
import { countGraphemes } from "unicode-segmenter/grapheme"
import { z } from "zod"

export const MAX_NICKNAME_LENGTH = 24
/** One grapheme can hold any number of combining marks. The longest emoji has 15 code units. */
const MAX_CODE_UNIT_COUNT = 16 * MAX_NICKNAME_LENGTH

const BLANK_PATTERN = /^[\s\p{Default_Ignorable_Code_Point}\p{Control}\u2800]*$/u

/** Invisible characters stay in a name that is not blank, because emoji and some scripts need them. */
const normalizeNickname = (text: string): string => (BLANK_PATTERN.test(text) ? "" : normalizeName(text))

/** An empty nickname restores the model name. The limit counts graphemes, so a flag or a family emoji is one character. */
export const nicknameSchema = z
    .string()
    .transform(normalizeNickname)
    .refine((nickname) => nickname.length <= MAX_CODE_UNIT_COUNT && countGraphemes(nickname) <= MAX_NICKNAME_LENGTH)
