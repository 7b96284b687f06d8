const { getDefaultConfig, mergeConfig } = require("@react-native/metro-config")
const { readFileSync } = require("node:fs")
const path = require("node:path")

const pageHtml = readFileSync(path.join(__dirname, "index.html"))

module.exports = mergeConfig(getDefaultConfig(path.join(__dirname, "../..")), {
    resolver: {
        platforms: ["web"],
        resolverMainFields: ["browser", "module", "main"],
        resolveRequest: (context, moduleName, platform) =>
            context.resolveRequest(
                { ...context, preferNativePlatform: false },
                moduleName === "react-native" ? "react-native-web" : moduleName,
                platform
            )
    },
    transformer: { assetRegistryPath: "react-native-web/dist/modules/AssetRegistry" },
    server: {
        enhanceMiddleware: (serveBundle) => (request, response, next) =>
            request.url.split("?")[0] === "/" ? response.setHeader("Content-Type", "text/html").end(pageHtml) : serveBundle(request, response, next)
    }
})
