import { signInToPreview } from "__tests__/support/preview"
import { TEST_VINS } from "dev/testLogins"

test("only a held Save changes the schedule, and an offline car accepts it later", async () => {
    const { page, control } = await signInToPreview()
    const car = control.getCar(TEST_VINS.charging)

    const editStart = async (time) => {
        await page.getByRole("button", { name: /^Schedule/ }).click()
        await page.getByRole("button", { name: /^Start/ }).click()
        await page.locator("input[type=time]").fill(time)
    }

    car.setOnline(false)
    await page.getByRole("tab", { name: "Charging" }).click()
    await editStart("21:00")
    await page.getByLabel(/back/i).last().click()
    await editStart("23:15")
    await page.getByRole("button", { name: /^Save/ }).click({ delay: 2500 })
    await page.getByText("In the car now: Off · 23:15 to 04:30 waiting for the car").waitFor()

    car.setOnline(true)
    await page.reload()
    await page.getByRole("tab", { name: "Charging" }).click()
    await page.getByText("23:15 to 04:30", { exact: true }).waitFor()

    expect(control.commands).toHaveLength(1)
})
