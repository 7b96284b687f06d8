import { nativeNotifee } from "__tests__/support/device/nativeNotifee"
import { describeOnPlatform } from "__tests__/support/device/platform"
import { platformBridge } from "__tests__/support/device/platformBridge"
import { AlarmType, AndroidImportance, AndroidNotificationSetting, AuthorizationStatus } from "@notifee/react-native"
import { HOUR_MS } from "models/time"
import { Linking } from "react-native"
import { notifeeReminderScheduler as scheduler } from "services/notifications/notifeeReminderScheduler"

const VIN = "LPSTEST0000000001"
const FIRE_AT = Date.now() + HOUR_MS
const CONTENT = { title: "Snow is nearly charged", body: "Charging ends at 15:40.", channel: "reminders", isTimeSensitive: false }

const setSettings = ({ authorizationStatus = AuthorizationStatus.AUTHORIZED, alarm = AndroidNotificationSetting.ENABLED }) =>
    nativeNotifee.getNotificationSettings.mockResolvedValue({ authorizationStatus, android: { alarm } })

const scheduleReminder = async ({ vin = VIN, fireAt = FIRE_AT, kind = "charge", ...content } = {}) => {
    await scheduler.schedule(vin, fireAt, { ...CONTENT, ...content }, kind)
    const [notification, trigger] = nativeNotifee.createTriggerNotification.mock.lastCall

    return { notification, trigger }
}

beforeEach(() => {
    jest.clearAllMocks()
    setSettings({})
    nativeNotifee.isChannelBlocked.mockResolvedValue(false)
})

test("schedules the content for fireAt", async () => {
    expect(await scheduleReminder()).toMatchObject({ notification: { title: CONTENT.title, body: CONTENT.body }, trigger: { timestamp: FIRE_AT } })
})

test("reuses a car's notification id, which replaces its pending reminder", async () => {
    const first = await scheduleReminder()
    const second = await scheduleReminder({ fireAt: FIRE_AT + HOUR_MS })

    expect(second.notification.id).toBe(first.notification.id)
})

test("gives each car its own notification id", async () => {
    const first = await scheduleReminder()
    const second = await scheduleReminder({ vin: "LPSTEST0000000002" })

    expect(second.notification.id).not.toBe(first.notification.id)
})

test("gives each kind its own notification id", async () => {
    const first = await scheduleReminder()
    const second = await scheduleReminder({ kind: "plugIn" })

    expect(second.notification.id).not.toBe(first.notification.id)
})

test.each(["charge", "plugIn"])("lists a scheduled %s reminder with its VIN and time", async (kind) => {
    const scheduled = await scheduleReminder({ kind })
    nativeNotifee.getTriggerNotifications.mockResolvedValue([scheduled])

    expect(await scheduler.listScheduled()).toEqual([{ id: scheduled.notification.id, kind, vin: VIN, fireAt: FIRE_AT }])
})

test.each([
    ["AUTHORIZED", true],
    ["DENIED", false],
    ["NOT_DETERMINED", false]
])("maps the status %s to isGranted %s", async (statusName, isGranted) => {
    setSettings({ authorizationStatus: AuthorizationStatus[statusName] })

    expect(await scheduler.permission()).toEqual({ isGranted, isExactAlarmAllowed: true })
})

describeOnPlatform("ios", () => {
    test("delivers a silent reminder passively and without a sound", async () => {
        const { notification } = await scheduleReminder({ channel: "silentReminders", isTimeSensitive: true })

        expect(notification.ios.interruptionLevel).toBe("passive")
        expect(notification.ios.sound).toBeUndefined()
    })

    test("pins the reminder to fireAt once Notifee has created it", async () => {
        const { notification } = await scheduleReminder()
        const [createCallOrder] = nativeNotifee.createTriggerNotification.mock.invocationCallOrder
        const [pinCallOrder] = platformBridge.pinNotificationTime.mock.invocationCallOrder

        expect(platformBridge.pinNotificationTime).toHaveBeenCalledWith(notification.id, FIRE_AT)
        expect(pinCallOrder).toBeGreaterThan(createCallOrder)
    })

    test.each([
        [true, "timeSensitive"],
        [false, "active"]
    ])("maps isTimeSensitive %s to the interruption level %s", async (isTimeSensitive, expectedLevel) => {
        const { notification } = await scheduleReminder({ isTimeSensitive })

        expect(notification.ios.interruptionLevel).toBe(expectedLevel)
    })

    test("opens the app's page in Settings", async () => {
        await scheduler.openNotificationSettings()

        expect(Linking.openSettings).toHaveBeenCalledTimes(1)
    })
})

describeOnPlatform("android", () => {
    test("puts a silent reminder in a channel of low importance", async () => {
        const { notification } = await scheduleReminder({ channel: "silentReminders" })

        expect(nativeNotifee.createChannel.mock.lastCall[0]).toMatchObject({ id: notification.android.channelId, importance: AndroidImportance.LOW })
    })

    test.each([
        ["ENABLED", "SET_EXACT_AND_ALLOW_WHILE_IDLE"],
        ["NOT_SUPPORTED", "SET_EXACT_AND_ALLOW_WHILE_IDLE"],
        ["DISABLED", "SET_AND_ALLOW_WHILE_IDLE"]
    ])("with the alarm permission %s, uses the alarm type %s", async (settingName, alarmTypeName) => {
        setSettings({ alarm: AndroidNotificationSetting[settingName] })

        const { trigger } = await scheduleReminder()

        expect(trigger.alarmManager).toEqual({ type: AlarmType[alarmTypeName] })
    })

    test("posts on a channel that has a sound", async () => {
        const { notification } = await scheduleReminder()

        expect(nativeNotifee.createChannel.mock.lastCall[0]).toMatchObject({
            id: notification.android.channelId,
            name: "Charging reminders",
            sound: "default"
        })
    })

    test("escapes HTML in a nickname", async () => {
        const { notification } = await scheduleReminder({ title: "<Snow> & Ice" })

        expect(notification.title).toBe("&lt;Snow&gt; &amp; Ice")
    })

    test("reports a blocked reminder channel as not granted", async () => {
        nativeNotifee.isChannelBlocked.mockResolvedValue(true)

        expect(await scheduler.permission()).toMatchObject({ isGranted: false })
    })

    test("opens the notification settings", async () => {
        await scheduler.openNotificationSettings()

        expect(nativeNotifee.openNotificationSettings).toHaveBeenCalledTimes(1)
    })
})
