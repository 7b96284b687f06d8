export const colors = {
    background: "#18181b",
    tabBar: "#202024",
    surface: "#27272a",
    surfaceRaised: "#3f3f46",
    outline: "#71717a",
    text: "#fafafa",
    textSecondary: "#a1a1aa",
    // White, because `text` on `primary` is below a contrast of 4.5:1.
    textOnPrimary: "#ffffff",
    primary: "#0077d6",
    accent: "#49b8ff",
    charging: "#16e6da",
    station: "#008079",
    warning: "#ffb51a",
    destructive: "#ff7ec5",
    gradientStart: "#0077d6",
    gradientEnd: "#b80fa8"
} as const

export const radii = { row: 12, card: 16, panel: 30, round: 999 } as const

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const

export const sizes = { minTarget: 44, minRowHeight: 60 } as const
