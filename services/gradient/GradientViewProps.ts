/** A childless backdrop that fills its parent. */
export interface GradientViewProps {
    colors: string[]
    /** `diagonal` runs from bottom left to top right, `vertical` from top to bottom, `horizontal` from left to right. */
    direction: "diagonal" | "vertical" | "horizontal"
}
