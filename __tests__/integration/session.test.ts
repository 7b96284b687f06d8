import { getAccount } from "__tests__/support/appProcess"
import { openCar, startConnectedApp, waitUntil } from "__tests__/support/connectedApp"
import { TEST_LOGINS, TEST_VINS } from "dev/testLogins"

test.each([
    ["invalidCredentials", { ...TEST_LOGINS.owner, password: "wrong" }, undefined],
    ["accountActionRequired", TEST_LOGINS.oneTimeCode, undefined],
    ["makerRateLimited", TEST_LOGINS.owner, "rateLimit"],
    ["makerUnavailable", TEST_LOGINS.owner, "unavailable"]
] as const)("sign-in fails with %s", async (code, credentials, response) => {
    const { control, root } = await startConnectedApp()
    control.addFault({ targets: ["signIn"], response })

    await expect(root.authStore.signIn(credentials)).rejects.toMatchObject({ code })
})

test("an account without cars signs in to an empty list", async () => {
    const { root } = await startConnectedApp()

    await root.authStore.signIn(TEST_LOGINS.noCars)
    const { carListStore } = getAccount(root)
    await waitUntil(() => !carListStore.isLoading)

    expect(carListStore.fetchedCars).toEqual([])
})

test("three requests with an expired token cause one refresh at the maker", async () => {
    const { control, root, account } = await openCar(TEST_VINS.charging)
    const { cars } = account.carListStore
    cars.forEach(({ vin }) => control.updateCar(vin, { batteryPct: 70 }))
    control.expireTokens("access")

    await root.refreshInBackground()

    expect(control.countCalls("refresh")).toBe(1)
    expect(cars.filter(({ stateStore }) => stateStore.state.batteryPct === 70)).toHaveLength(3)
})

test("a refresh outage keeps the session", async () => {
    const { control, car } = await openCar(TEST_VINS.charging)
    control.expireTokens("access")
    control.addFault({ targets: ["refresh"], response: "unavailable", count: 1 })

    await car.refreshStore.refreshNow()
    expect(car.syncStore.errorCode).toBe("makerUnavailable")

    await car.refreshStore.refreshNow()
    expect(car.syncStore.errorCode).toBeNull()
})

test("a rejected refresh token returns to Sign-in", async () => {
    const { control, root, car } = await openCar(TEST_VINS.charging)
    control.expireTokens("access")
    control.expireTokens("refresh")

    await car.refreshStore.refreshNow()

    expect(root.authStore.accountStore).toBeNull()
})

test("sign-out revokes the session at the maker", async () => {
    const { control, phone, root } = await openCar(TEST_VINS.charging)
    const signOut = jest.spyOn(phone.api, "signOut")

    await root.authStore.signOut()
    await signOut.mock.results[0].value

    expect(control.countCalls("revoke")).toBeGreaterThan(0)
    await expect(phone.api.refreshTokens(signOut.mock.calls[0][0])).rejects.toMatchObject({ code: "invalidToken" })
})

test("after a rate limit, ten pulls to refresh make no maker request", async () => {
    const { control, car } = await openCar(TEST_VINS.charging)
    control.addFault({ response: "rateLimit", retryAfterS: 120 })
    await car.refreshStore.refreshNow()
    const callCount = control.countCalls()

    await Promise.all(Array.from({ length: 10 }, () => car.refreshStore.refreshNow()))

    expect(control.countCalls()).toBe(callCount)
    expect(car.syncStore.errorCode).toBe("makerRateLimited")
})
