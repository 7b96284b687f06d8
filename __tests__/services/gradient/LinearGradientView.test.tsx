import { render, screen } from "@testing-library/react-native"
import LinearGradient from "react-native-linear-gradient"
import LinearGradientView from "services/gradient/LinearGradientView"

const COLORS = ["#0077d6", "#b80fa8"]

test.each([
    { direction: "diagonal", start: { x: 0, y: 1 }, end: { x: 1, y: 0 } },
    { direction: "vertical", start: { x: 0.5, y: 0 }, end: { x: 0.5, y: 1 } }
])("draws a $direction gradient from $start to $end", ({ direction, start, end }) => {
    render(<LinearGradientView colors={COLORS} direction={direction} />)

    expect(screen.UNSAFE_getByType(LinearGradient).props).toMatchObject({ colors: COLORS, start, end })
})
