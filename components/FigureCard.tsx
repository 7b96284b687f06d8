import AppText from "components/AppText"
import BrandGradient from "components/BrandGradient"
import { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { Figure } from "utils/formatMeasurement"
import { GradientName, radii, spacing } from "utils/theme"

const styles = StyleSheet.create({
    card: { padding: spacing.lg, gap: spacing.xs, borderRadius: radii.card, overflow: "hidden" },
    top: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", alignItems: "flex-start", columnGap: spacing.sm },
    label: { paddingTop: spacing.xs },
    figure: { flexShrink: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: spacing.xs }
})

interface FigureCardProps {
    label?: string
    /** Omitted when `children` draw the figure. */
    figure?: Figure
    gradient?: GradientName
    badge?: ReactNode
    children?: ReactNode
}

/** The gradient card with a screen's one large figure. */
const FigureCard = ({ label, figure, gradient, badge, children }: FigureCardProps): ReactElement => {
    const figureView = figure && (
        <View accessible aria-label={figure.value + figure.unit} style={styles.figure}>
            <AppText variant="figure" color="textOnPrimary">
                {figure.value}
            </AppText>
            <AppText variant="title" color="textOnPrimary">
                {figure.unit}
            </AppText>
        </View>
    )

    return (
        <View style={styles.card}>
            <BrandGradient gradient={gradient} />
            <View>
                <View style={styles.top}>
                    {label === undefined ? (
                        figureView
                    ) : (
                        <AppText color="textOnPrimary" style={styles.label}>
                            {label}
                        </AppText>
                    )}
                    {badge}
                </View>
                {label !== undefined && figureView}
            </View>
            {children}
        </View>
    )
}

export default FigureCard
