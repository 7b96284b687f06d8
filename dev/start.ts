import concurrently from "concurrently"
import { DEV_PORTS } from "dev/server/ports"

const { result } = concurrently(
    [
        { name: "backend", command: "node --import tsx dev/server/main.ts" },
        { name: "metro", command: `react-native start --port ${DEV_PORTS.metro}` },
        { name: "preview", command: `metro serve --config dev/preview/metro.config.js --host 127.0.0.1 --port ${DEV_PORTS.preview}` }
    ],
    { killOthersOn: ["success", "failure"], prefixColors: ["auto"], padPrefix: true }
)

// concurrently has already printed which process failed.
result.catch(() => {
    process.exitCode = 1
})
