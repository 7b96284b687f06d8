import { z } from "zod"

/** Converts a record's data to the next version. It throws when the data is not of the version that it expects. */
type Migration = (data: unknown) => unknown

export interface StoredRecord<Data> {
    key: string
    /** An unreadable `cache` entry is dropped. Unreadable `ownerData`, which no sync can restore, is set aside. */
    kind: "cache" | "ownerData"
    schema: z.ZodType<Data>
    /** The entry at index 0 converts version 1 to version 2, and so on. A released entry never changes. */
    migrations: Migration[]
    version: number
    defaults: Data
}

interface RecordDeclaration<Data> extends Pick<StoredRecord<Data>, "key" | "kind"> {
    /** Supplies the defaults. With `z.object({ … }).prefault({})`, a field without a default is a type error. */
    schema: z.ZodDefault<z.ZodType<Data>> | z.ZodPrefault<z.ZodType<Data>>
    migrations?: Migration[]
}

export const defineRecord = <Data>({ key, kind, schema, migrations = [] }: RecordDeclaration<Data>): StoredRecord<Data> => ({
    key,
    kind,
    schema,
    migrations,
    version: migrations.length + 1,
    defaults: schema.parse(undefined)
})

const envelopeSchema = z.object({ version: z.int().positive(), data: z.unknown().refine((data) => data !== undefined) })

export const serializeRecord = <Data>({ version }: StoredRecord<Data>, data: Data): string => JSON.stringify({ version, data })

/** Migrates and validates `text`. Throws when it is damaged or was written by a later release. */
export const parseRecord = <Data>(record: StoredRecord<Data>, text: string): Data => {
    const { version, data } = envelopeSchema.parse(JSON.parse(text))

    if (version > record.version) {
        throw new Error(`The stored version ${version} is newer than the supported version ${record.version}`)
    }

    return record.schema.parse(record.migrations.slice(version - 1).reduce<unknown>((olderData, migrate) => migrate(olderData), data))
}
