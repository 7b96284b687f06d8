import AppText from "components/AppText"
import Touchable from "components/Touchable"
import { memo, ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { ColorName, colors, radii, spacing } from "utils/theme"

/** A minimum, so that large text widens a tile and the grid wraps. */
const MIN_WIDTH_BY_COLUMN_COUNT = { 2: "46%", 3: "28%" } as const

const styles = StyleSheet.create({
    tile: { flexGrow: 1, padding: spacing.md, borderRadius: radii.row, backgroundColor: colors.surface }
})

interface TileProps {
    columnCount?: 2 | 3
    label: string
    value: string
    valueColor?: ColorName
    onPress?: () => void
}

const Tile = ({ columnCount = 3, label, value, valueColor, onPress }: TileProps): ReactElement => {
    const Container = onPress ? Touchable : View

    return (
        <Container
            accessible
            aria-label={`${label} ${value}`}
            style={[styles.tile, { minWidth: MIN_WIDTH_BY_COLUMN_COUNT[columnCount] }]}
            onPress={onPress}
        >
            <AppText variant="caption" color="textSecondary">
                {label}
            </AppText>
            <AppText variant="title" color={valueColor}>
                {value}
            </AppText>
        </Container>
    )
}

export default memo(Tile)
