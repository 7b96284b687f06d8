/** OpenStreetMap tags by key. Values are trimmed and never empty. */
export type Tags = ReadonlyMap<string, string>

// ogr2ogr gives a few tags a property of their own and packs the rest into one of these, as hstore text or as an object.
const PACKED_TAG_PROPERTIES = new Set(["other_tags", "all_tags"])
const HSTORE_PAIR_PATTERN = /"((?:[^"\\]|\\.)*)"=>"((?:[^"\\]|\\.)*)"/g

const unescapeHstore = (text: string): string => text.replace(/\\(.)/g, "$1")

const unpackTags = (packedTags: unknown): [string, unknown][] =>
    typeof packedTags === "string"
        ? Array.from(packedTags.matchAll(HSTORE_PAIR_PATTERN), ([, key = "", value = ""]) => [key, unescapeHstore(value)])
        : Object.entries(packedTags ?? {})

const addTag = (tags: Map<string, string>, key: string, value: unknown): void => {
    const text = typeof value === "string" || typeof value === "number" ? String(value).trim() : ""
    if (text) {
        tags.set(key, text)
    }
}

export const readTags = (properties: Record<string, unknown>): Tags => {
    const tags = new Map<string, string>()
    for (const propertyName in properties) {
        if (PACKED_TAG_PROPERTIES.has(propertyName)) {
            unpackTags(properties[propertyName]).forEach(([key, value]) => addTag(tags, key, value))
        } else {
            addTag(tags, propertyName, properties[propertyName])
        }
    }
    return tags
}

/** Whether the tag `key` has one of the lower-case `values`, in any letter case. */
export const hasTagValue = (tags: Tags, key: string, values: readonly string[]): boolean => values.includes(tags.get(key)?.toLowerCase() ?? "")
