export const MAX_BYTECODE_BYTES = 4_800_000

export const formatMegabytes = (byteCount: number): string => `${(byteCount / 1_000_000).toFixed(2)} MB`
