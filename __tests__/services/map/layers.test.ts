import { mockSetCamera, renderMap, STATIONS, USER_POSITION } from "__tests__/services/map/renderMap"
import { expression, featureFilter, validate } from "@mapbox/mapbox-gl-style-spec"
import { CircleLayer, Images, ShapeSource } from "@rnmapbox/maps"
import { screen } from "@testing-library/react-native"
import { Children } from "react"

const CCS_WITHOUT_POWER = { type: "ccs2", count: 1, maxPowerKw: null }
const CLUSTER = { geometry: { type: "Point", coordinates: [-0.13, 51.51] }, properties: { point_count: 6, rapidCount: 0 } }

const getElement = (id) => screen.UNSAFE_getAllByProps({ id })[0]
const getFeatures = (sourceId) => getElement(sourceId).props.shape.features
const getImageNames = () => Object.keys(screen.UNSAFE_getByType(Images).props.images)
const listLayers = (source) => Children.toArray(source.props.children)

const evaluateExpression = (value, feature, globals = {}) => expression.createExpression(value).value.evaluate(globals, feature)

/** Evaluates the station source's layers for `feature` with the style specification's own interpreter. */
const listSymbols = (feature) =>
    listLayers(getElement("stations"))
        .filter(({ props }) => featureFilter(props.filter).filter({}, feature))
        .map(({ props: { style } }) => ({ image: evaluateExpression(style.iconImage, feature), label: evaluateExpression(style.textField, feature) }))

const buildStyleLayer = ({ type, props: { id, filter = ["all"], style } }, source) => {
    const layer = { id, source, filter, type: type === CircleLayer ? "circle" : "symbol", layout: {}, paint: {} }

    for (const [name, value] of Object.entries(style)) {
        const group = /^circle|Color$/.test(name) ? layer.paint : layer.layout

        group[name.replace(/[A-Z]/g, "-$&").toLowerCase()] = value
    }

    return layer
}

const buildStyleSource = ({ shape, cluster = false, clusterProperties = {} }) => ({ type: "geojson", data: shape, cluster, clusterProperties })

test("every source and layer is valid by the style specification", async () => {
    await renderMap()
    const sources = screen.UNSAFE_getAllByType(ShapeSource)

    const errors = validate({
        version: 8,
        glyphs: "mapbox://fonts/mapbox/{fontstack}/{range}.pbf",
        sources: Object.fromEntries(sources.map(({ props }) => [props.id, buildStyleSource(props)])),
        layers: sources.flatMap((source) => listLayers(source).map((layer) => buildStyleLayer(layer, source.props.id)))
    })

    expect(errors).toEqual([])
})

test.each([
    [{ maxPowerKw: 350 }, "rapid", "350"],
    [{ maxPowerKw: 50 }, "rapid", "50"],
    [{ maxPowerKw: 7.4 }, "standard", "7.4"],
    [{ connectors: [CCS_WITHOUT_POWER] }, "rapid", "DC"],
    [{ connectors: [CCS_WITHOUT_POWER], maxPowerKw: 22 }, "rapid", "DC"],
    [{}, "standardRound", ""],
    [{ isBeyondRange: true, maxPowerKw: 150 }, "beyondRange", "150"],
    [{ isBeyondRange: true }, "beyondRangeRound", ""]
])("draws a station with %j as the image %s labelled %j", async (fields, image, label) => {
    await renderMap({ stations: [{ ...STATIONS[1], ...fields }] })

    expect(listSymbols(getFeatures("stations")[0])).toEqual([{ image, label }])
    expect(getImageNames()).toContain(image)
})

test.each([
    [0, "cluster"],
    [2, "rapidCluster"]
])("draws a cluster with %i rapid sites as the image %s", async (rapidCount, image) => {
    await renderMap()

    expect(listSymbols({ properties: { point_count: 6, rapidCount } })).toEqual([{ image, label: "6 sites" }])
    expect(getImageNames()).toContain(image)
})

test("a cluster counts its rapid sites", async () => {
    await renderMap()
    const [reduceExpression, mapExpression] = getElement("stations").props.clusterProperties.rapidCount

    const rapidCount = getFeatures("stations")
        .map((feature) => evaluateExpression(mapExpression, feature))
        .reduce((accumulated, count) => evaluateExpression(reduceExpression, { properties: { rapidCount: count } }, { accumulated }))

    expect(rapidCount).toBe(1)
})

test("takes the selected station out of the clustered source", async () => {
    await renderMap({ selectedStation: STATIONS[1] })

    expect(getFeatures("stations")).toMatchObject([{ properties: { stationId: "a" } }])
    expect(getFeatures("selectedStation")).toMatchObject([{ geometry: { coordinates: [-0.14, 51.52] } }])
})

test("draws the car as the top symbol", async () => {
    await renderMap()
    const topSource = screen.UNSAFE_getAllByType(ShapeSource).at(-1)

    expect(topSource.props.shape.coordinates).toEqual([-0.12, 51.5])
    expect(getImageNames()).toContain(listLayers(topSource)[0].props.style.iconImage)
})

test("draws the owner's position", async () => {
    await renderMap({ userPosition: USER_POSITION })

    expect(getFeatures("userPosition")).toMatchObject([{ geometry: { coordinates: [-0.1, 51.4] } }])
})

test("reports a press on the car", async () => {
    const { props } = await renderMap()

    getElement("carPosition").props.onPress()

    expect(props.onCarPress).toHaveBeenCalledTimes(1)
})

test("reports a press on a station", async () => {
    const { props } = await renderMap()

    await getElement("stations").props.onPress({ features: [getFeatures("stations")[1]] })

    expect(props.onStationPress).toHaveBeenCalledWith("b")
})

test("zooms in on a pressed cluster", async () => {
    await renderMap()
    const source = getElement("stations")
    jest.spyOn(source.instance, "getClusterExpansionZoom").mockResolvedValue(16)

    await source.props.onPress({ features: [CLUSTER] })

    expect(mockSetCamera.mock.lastCall[0]).toMatchObject({ centerCoordinate: [-0.13, 51.51], zoomLevel: 16 })
})
