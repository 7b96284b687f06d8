import { Tariff } from "models/tariff"
import { formatPrice } from "utils/formatMoney"
import { translate } from "utils/i18n"

export const describeTariff = (tariff: Tariff | null): string => {
    if (tariff === null) {
        return translate("Places_NoPrice")
    }

    const { currency, offPeak, pricePerKwh } = tariff
    const price = formatPrice({ amount: pricePerKwh, currency })

    return offPeak
        ? translate("Places_OffPeakPrice", { price, offPeakPrice: formatPrice({ amount: offPeak.pricePerKwh, currency }) })
        : translate("Places_Price", { price })
}
