import { nativeNotifee } from "__tests__/support/device/nativeNotifee"
import { describeOnPlatform } from "__tests__/support/device/platform"
import { AndroidImportance, AuthorizationStatus } from "@notifee/react-native"
import { HOUR_MS } from "models/time"
import { ongoingNotificationDisplay as display } from "services/countdown/ongoingNotificationDisplay"

jest.useFakeTimers()

const COUNTDOWN = {
    carId: "car-1",
    linkUrl: "ursa://charging?car=car-1",
    title: "Snow is charging",
    readingText: "47% at 15:15",
    reminderText: null,
    completionText: "80% at 15:40",
    completeAt: Date.now() + HOUR_MS
}

beforeEach(() => {
    jest.clearAllMocks()
    nativeNotifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: AuthorizationStatus.AUTHORIZED })
})

test("refuses to start without the notification permission", async () => {
    nativeNotifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: AuthorizationStatus.DENIED })

    expect(await display.start(COUNTDOWN)).toBe(false)
})

describeOnPlatform("android", () => {
    test("posts an ongoing notification that counts down and disappears at zero", async () => {
        await display.start(COUNTDOWN)

        expect(nativeNotifee.displayNotification.mock.lastCall[0]).toMatchObject({
            body: "47% at 15:15",
            data: { linkUrl: COUNTDOWN.linkUrl },
            android: { ongoing: true, chronometerDirection: "down", timestamp: COUNTDOWN.completeAt, timeoutAfter: HOUR_MS }
        })
    })

    test("uses an importance that the lock screen shows", async () => {
        await display.start(COUNTDOWN)

        expect(nativeNotifee.createChannel.mock.lastCall[0]).toMatchObject({ id: "countdown", importance: AndroidImportance.DEFAULT })
    })

    test("uses a channel without sound or vibration", async () => {
        await display.start(COUNTDOWN)
        const [channel] = nativeNotifee.createChannel.mock.lastCall

        expect(channel.sound).toBeUndefined()
        expect(channel.vibration).toBe(false)
    })

    test("lists the posted countdown, and no reminder", async () => {
        await display.start(COUNTDOWN)
        nativeNotifee.getDisplayedNotifications.mockResolvedValue([nativeNotifee.displayNotification.mock.lastCall[0], { id: "reminder:1" }])

        expect(await display.listCarIds()).toEqual(["car-1"])
    })
})
