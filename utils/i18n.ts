import { I18n } from "i18n-js"
import en from "locales/en"

type Texts = typeof en
type Placeholder<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}` ? Name | Placeholder<Rest> : never
type ValueName<Text> = Text extends { other: infer PluralText } ? "count" | Placeholder<PluralText> : Placeholder<Text>
type ValuesArgument<Name extends string> = [Name] extends [never] ? [] : [values: Record<Name, string | number>]

/** The keys of the texts without placeholders. */
export type TranslationKey = { [Key in keyof Texts]: [ValueName<Texts[Key]>] extends [never] ? Key : never }[keyof Texts]

export const i18n = new I18n({ en })

/** The type of `values` requires one entry for each placeholder in the text of `key`. */
export const translate = <Key extends keyof Texts>(key: Key, ...[values]: ValuesArgument<ValueName<Texts[Key]>>): string => i18n.t(key, values)
