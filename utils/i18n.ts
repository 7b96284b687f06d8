import { I18n } from "i18n-js"
import en from "locales/en"

export type TranslationKey = keyof typeof en

export const i18n = new I18n({ en })

export const translate = (key: TranslationKey, values?: Record<string, string | number>): string => i18n.t(key, values)
