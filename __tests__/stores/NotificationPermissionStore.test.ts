import { createPhone, startApp } from "__tests__/support/phone"

test("the first request shows the system's prompt, and the next opens its settings", async () => {
    const phone = createPhone()
    phone.reminderScheduler.isGranted = false
    const { notificationPermissionStore } = await startApp(phone)

    await notificationPermissionStore.requestOrOpenSettings()
    await notificationPermissionStore.requestOrOpenSettings()

    expect(phone.reminderScheduler.requestCount).toBe(1)
    expect(phone.reminderScheduler.openedSettings).toEqual(["notifications"])
})
