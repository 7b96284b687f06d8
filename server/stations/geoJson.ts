import { z } from "zod"

const MAX_REPORTED_ISSUE_COUNT = 3

const createDegreesSchema = (axisName: string, limit: number): z.ZodNumber =>
    z.number().refine((degrees) => Math.abs(degrees) <= limit, {
        error: ({ input }) => `${axisName} ${input} is outside -${limit} to ${limit}; expected WGS 84 (EPSG:4326) degrees as [longitude, latitude]`
    })

const vertexSchema = z.tuple([createDegreesSchema("longitude", 180), createDegreesSchema("latitude", 90)], z.number())
export type Vertex = z.infer<typeof vertexSchema>

const lineSchema = z.array(vertexSchema)
const polygonSchema = z.array(lineSchema)

const simpleGeometrySchema = z.discriminatedUnion("type", [
    z.object({ type: z.literal("Point"), coordinates: vertexSchema }),
    z.object({ type: z.literal(["MultiPoint", "LineString"]), coordinates: lineSchema }),
    z.object({ type: z.literal(["MultiLineString", "Polygon"]), coordinates: polygonSchema }),
    z.object({ type: z.literal("MultiPolygon"), coordinates: z.array(polygonSchema) })
])

const geometrySchema = z.discriminatedUnion("type", [
    simpleGeometrySchema,
    z.object({ type: z.literal("GeometryCollection"), geometries: z.array(simpleGeometrySchema) })
])
export type Geometry = z.infer<typeof geometrySchema>

// Not z.record, which would copy every tag of every feature.
const propertiesSchema = z.custom<Record<string, unknown>>((value) => typeof value === "object", "Invalid input: expected object")

const featureSchema = z.object({ geometry: geometrySchema.nullable(), properties: propertiesSchema.nullish() })
export type Feature = z.infer<typeof featureSchema>

const featureCollectionSchema = z.object({ type: z.literal("FeatureCollection"), features: z.array(featureSchema) })

const parseJson = (text: string): unknown => {
    try {
        return JSON.parse(text)
    } catch (error) {
        throw new Error(`not a single JSON document (${String(error)}); convert OSM XML, PBF or a GeoJSON sequence to GeoJSON first`, {
            cause: error
        })
    }
}

const formatIssue = ({ path, message }: z.core.$ZodIssue): string => `${z.core.toDotPath(path) || "top level"}: ${message}`

export const parseFeatures = (text: string): Feature[] => {
    const result = featureCollectionSchema.safeParse(parseJson(text))
    if (!result.success) {
        const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT)
        throw new Error(["not a valid GeoJSON FeatureCollection", ...issues.map(formatIssue)].join("\n  "))
    }
    return result.data.features
}
