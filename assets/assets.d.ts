// Metro resolves an asset import to its id in the asset registry.

declare module "*.mp4" {
    const assetId: number
    export default assetId
}

declare module "*.png" {
    const assetId: number
    export default assetId
}
