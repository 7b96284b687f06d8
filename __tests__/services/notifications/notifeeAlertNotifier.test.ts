import { nativeNotifee } from "__tests__/support/device/nativeNotifee"
import { describeOnPlatform } from "__tests__/support/device/platform"
import { notifeeAlertNotifier } from "services/notifications/notifeeAlertNotifier"

const ALERT = { id: "unlocked", title: "Snow is unlocked", body: "It has been unlocked for 10 minutes." }

const showAlert = async (content = {}) => {
    await notifeeAlertNotifier.show({ ...ALERT, ...content })

    return nativeNotifee.displayNotification.mock.lastCall[0]
}

test("displays the alert under its id", async () => {
    expect(await showAlert()).toMatchObject(ALERT)
})

describeOnPlatform("android", () => {
    test("posts on the alert channel", async () => {
        const { android } = await showAlert()

        expect(nativeNotifee.createChannel.mock.lastCall[0]).toMatchObject({ id: android.channelId, name: "Car alerts" })
    })

    test("sets the press action that opens the app", async () => {
        const { android } = await showAlert()

        expect(android.pressAction).toMatchObject({ id: "default" })
    })

    test("escapes HTML in a nickname", async () => {
        expect(await showAlert({ body: "<b>Snow" })).toMatchObject({ body: "&lt;b&gt;Snow" })
    })
})

describeOnPlatform("ios", () => {
    test("passes a nickname unescaped", async () => {
        expect(await showAlert({ title: "Snow & Ice" })).toMatchObject({ title: "Snow & Ice" })
    })
})
