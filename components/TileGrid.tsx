import { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"

const styles = StyleSheet.create({ grid: { flexDirection: "row", flexWrap: "wrap", gap: 10 } })

interface TileGridProps {
    children: ReactNode
}

const TileGrid = ({ children }: TileGridProps): ReactElement => <View style={styles.grid}>{children}</View>

export default TileGrid
