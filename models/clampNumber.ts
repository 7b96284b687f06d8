export const clampNumber = (value: number, min: number, max: number): number => Math.min(max, Math.max(min, value))
