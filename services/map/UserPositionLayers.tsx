import { CircleLayer, ShapeSource } from "@rnmapbox/maps"
import { Position } from "models/position"
import { ReactElement } from "react"
import { toFeature, toFeatureCollection } from "services/map/geometry"
import { colors } from "utils/theme"

const HALO_STYLE = { circleRadius: 19, circleColor: colors.accent, circleOpacity: 0.2 }
const DOT_STYLE = { circleRadius: 6, circleColor: colors.primary, circleStrokeWidth: 3, circleStrokeColor: colors.text }

interface UserPositionLayersProps {
    position: Position | null
}

const UserPositionLayers = ({ position }: UserPositionLayersProps): ReactElement => (
    <ShapeSource id="userPosition" shape={toFeatureCollection(position ? [toFeature(position)] : [])}>
        <CircleLayer id="userHalo" style={HALO_STYLE} />
        <CircleLayer id="userDot" style={DOT_STYLE} />
    </ShapeSource>
)

export default UserPositionLayers
