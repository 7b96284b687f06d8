/** Composes accents and collapses white space, so that names that look the same are equal. */
export const normalizeName = (text: string): string => text.normalize().replace(/\s+/g, " ").trim()
