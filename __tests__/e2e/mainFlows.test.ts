import { signInToPreview } from "__tests__/support/preview"
import { TEST_LOGINS, TEST_VINS } from "dev/testLogins"

const holdButton = (page, name, durationMs) => page.getByRole("button", { name, exact: true }).click({ delay: durationMs })

const selectParkedCar = async (page) => {
    await page.getByText("KX24 URS").click()
    await page.getByText("LR73 EVC").click()
    await page.getByText("Unlocked", { exact: true }).waitFor()
}

test("a wrong password shows the sign-in error", async () => {
    const { page } = await signInToPreview({ ...TEST_LOGINS.owner, password: "wrong" })

    expect(await page.getByRole("alert").textContent()).toBe("Sign-in failed. Check your details.")
})

test("a full hold locks the simulated car, and a short one sends nothing", async () => {
    const { page, control } = await signInToPreview()
    await selectParkedCar(page)

    await holdButton(page, "Flash", 300)
    await holdButton(page, "Lock", 2500)
    await page.getByText("Locked", { exact: true }).waitFor()

    expect(control.commands).toMatchObject([{ vin: TEST_VINS.parked, method: "Lock" }])
})

test("a charge schedules its reminder", async () => {
    const { page } = await signInToPreview()

    await page.getByRole("tab", { name: "Charging" }).click()
    // The preview runs on the real clock.
    await page.getByText(/^At .+, (10 minutes before it ends|silent at night)$/).waitFor()

    expect(await page.evaluate("phone.reminderScheduler.pendingReminders")).toMatchObject([{ vin: TEST_VINS.charging }])
})

test("a live event reaches Overview without a refresh", async () => {
    const { page, control } = await signInToPreview()
    await page.getByRole("tab", { name: "Settings" }).click()
    await page.getByText("Live updates").click()
    await page.getByRole("tab", { name: "Overview" }).click()
    await page.getByLabel("Live", { exact: true }).waitFor()

    control.updateCar(TEST_VINS.charging, { bonnetOpen: true })

    expect(await page.getByRole("alert").textContent()).toBe("Bonnet open")
})

test("a swipe left shows the low tyre", async () => {
    const { page } = await signInToPreview()
    await selectParkedCar(page)

    await page.mouse.move(300, 400)
    await page.mouse.down()
    await page.mouse.move(100, 400, { steps: 10 })
    await page.mouse.up()

    expect(await page.getByRole("alert").textContent()).toBe("Rear left tyre is low.")
})

test("a relaunch during a maker outage shows the cached state", async () => {
    const { page, control } = await signInToPreview()
    await page.getByLabel("64%").waitFor()

    control.addFault({ response: "unavailable" })
    await page.reload()
    await page.getByText("maker is not answering").waitFor()

    expect(await page.getByLabel("64%").isVisible()).toBe(true)
})
