import { type Connector, getConnectorRankKw } from "models/station"

/** Returns one entry per type and power, fastest first. A sum that includes an unknown count is unknown. */
export const sumConnectors = (connectors: Connector[]): Connector[] => {
    const sums: Connector[] = []
    for (const connector of connectors) {
        const sum = sums.find(({ type, maxPowerKw }) => type === connector.type && maxPowerKw === connector.maxPowerKw)
        if (sum) {
            sum.count = sum.count === null || connector.count === null ? null : sum.count + connector.count
        } else {
            sums.push({ ...connector })
        }
    }
    return sums.sort((first, second) => getConnectorRankKw(second) - getConnectorRankKw(first) || first.type.localeCompare(second.type))
}
