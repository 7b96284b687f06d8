import { ImageConfig } from "server/config"
import { fetchJsonFromMaker } from "server/polestar/fetchFromMaker"
import { MakerCallMonitor } from "server/polestar/MakerCallMonitor"
import { z } from "zod"

const SIDE_VIEW_ANGLE = 0

const CARS_QUERY = {
    operationName: "GetConsumerCarsV2",
    query: "query GetConsumerCarsV2 { getConsumerCarsV2 { vin pno34 structureWeek modelYear } }"
}
const IMAGES_QUERY = {
    operationName: "GetCarImages",
    query: `query GetCarImages($pno34: String!, $structureWeek: String!, $modelYear: String!, $locale: String!) {
        getCarImages(pno34: $pno34, structureWeek: $structureWeek, modelYear: $modelYear, locale: $locale) { transparent { url angle } }
    }`
}

const specificationSchema = z.object({ vin: z.string(), pno34: z.string(), structureWeek: z.string(), modelYear: z.string() })
type Specification = z.infer<typeof specificationSchema>

// A car on order can lack its specification. A GraphQL error arrives as HTTP 200 with null data, which fails these schemas.
const carsResponseSchema = z.object({ data: z.object({ getConsumerCarsV2: z.array(specificationSchema.nullable().catch(null)) }) })
const imagesResponseSchema = z.object({
    data: z.object({ getCarImages: z.object({ transparent: z.array(z.object({ url: z.url({ protocol: /^https?$/ }), angle: z.number() })) }) })
})

const createPostRequest = (body: object, headers: Record<string, string>, signal: AbortSignal): RequestInit => ({
    method: "POST",
    headers: { "content-type": "application/json", ...headers },
    body: JSON.stringify(body),
    signal
})

const fetchSideViewUrl = async (config: ImageConfig, specification: Specification, signal: AbortSignal): Promise<string | undefined> => {
    const { pno34, structureWeek, modelYear } = specification
    const body = { ...IMAGES_QUERY, variables: { pno34, structureWeek, modelYear, locale: "en-GB" } }
    const request = createPostRequest(body, { "x-api-key": config.apiKey }, signal)
    const { data } = await fetchJsonFromMaker(`${config.apiUrl}/mystar-public/`, request, imagesResponseSchema)

    return data.getCarImages.transparent.find(({ angle }) => angle === SIDE_VIEW_ANGLE)?.url
}

/** Returns the URL of each car's side view by VIN. It passes each failure to `onError` and returns the URLs that it obtained. */
export const fetchImageUrls = async (
    config: ImageConfig,
    monitor: MakerCallMonitor,
    accessToken: string,
    signal: AbortSignal,
    onError: (error: unknown) => void
): Promise<Map<string, string | undefined>> => {
    const urlsByVin = new Map<string, string | undefined>()
    const request = createPostRequest({ ...CARS_QUERY, variables: {} }, { authorization: `Bearer ${accessToken}` }, signal)
    const response = await monitor
        .runCall(CARS_QUERY.operationName, () => fetchJsonFromMaker(`${config.apiUrl}/mystar-v2/`, request, carsResponseSchema))
        .catch(onError)
    const specifications = response?.data.getConsumerCarsV2.filter((specification) => specification !== null) ?? []

    await Promise.all(
        specifications.map((specification) =>
            monitor
                .runCall(IMAGES_QUERY.operationName, () => fetchSideViewUrl(config, specification, signal))
                .then((url) => urlsByVin.set(specification.vin, url), onError)
        )
    )

    return urlsByVin
}
