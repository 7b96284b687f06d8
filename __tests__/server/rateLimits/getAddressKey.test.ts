import { getAddressKey } from "server/rateLimits/getAddressKey"

test.each([
    ["192.0.2.1", "192.0.2.1"],
    ["::ffff:192.0.2.1", "192.0.2.1"],
    ["2001:DB8:0:1:a:b:c:d", "2001:db8:0:1::"],
    ["fe80::1%eth0", "fe80::"]
])("the address %s counts as %s", (ip, expected) => {
    expect(getAddressKey(ip)).toBe(expected)
})
