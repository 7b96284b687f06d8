import { Address6 } from "ip-address"
import { isIPv6 } from "node:net"

/** An IPv6 client can choose any address of its /64, so that network counts as one address. */
export const getAddressKey = (ip: string): string => {
    if (!isIPv6(ip)) {
        return ip
    }

    const address = new Address6(`${ip}/64`)

    return address.isMapped4() ? address.to4().correctForm() : address.startAddress().correctForm()
}
