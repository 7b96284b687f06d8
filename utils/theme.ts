export const colors = {
    background: "#18181b",
    tabBar: "#202024",
    surface: "#27272a",
    surfaceRaised: "#3f3f46",
    outline: "#71717a",
    scrim: "#000000a6",
    text: "#fafafa",
    textSecondary: "#a1a1aa",
    // White, because `text` on `primary` is below a contrast of 4.5:1.
    textOnPrimary: "#ffffff",
    primary: "#0077d6",
    accent: "#49b8ff",
    charging: "#16e6da",
    chargingSurface: "#183536",
    station: "#008079",
    warning: "#ffb51a",
    warningSurface: "#3a2f1b",
    destructive: "#ff7ec5",
    gradientStart: "#0077d6",
    gradientEnd: "#b80fa8",
    gradientHeating: "#c2410c",
    gradientShade: "#00000047",
    carBody: "#d5d9e2",
    carGlass: "#161b26",
    sceneGround: "#222228",
    skyCharging: "#11313d",
    skyParked: "#251f35",
    skyDriving: "#181f4a"
} as const
export type ColorName = keyof typeof colors

export const gradients = {
    brand: [colors.gradientStart, colors.gradientEnd],
    heating: [colors.gradientEnd, colors.gradientHeating]
} as const
export type GradientName = keyof typeof gradients

export const typography = {
    figure: { fontSize: 56, lineHeight: 64, fontWeight: "700", letterSpacing: -1.5 },
    title: { fontSize: 22, lineHeight: 28, fontWeight: "700" },
    heading: { fontSize: 17, lineHeight: 22, fontWeight: "600" },
    label: { fontSize: 15, lineHeight: 20, fontWeight: "600" },
    body: { fontSize: 15, lineHeight: 21 },
    captionBold: { fontSize: 13, lineHeight: 18, fontWeight: "600" },
    caption: { fontSize: 13, lineHeight: 18 }
} as const

export const MAX_FONT_SCALE = 2

export const radii = { row: 12, card: 16, panel: 30, round: 999 } as const

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const

export const sizes = { minTarget: 44, buttonHeight: 52, minRowHeight: 60, maxContentWidth: 600 } as const

export const opacities = { pressed: 0.7, disabled: 0.4 } as const
