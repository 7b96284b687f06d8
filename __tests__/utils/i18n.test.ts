import { translate } from "utils/i18n"

test.each(["Ca$h $& $1", "<b>Tom & Jo's</b>", "100% {{time}}"])("the nickname %s is inserted as text", (nickname) => {
    expect(translate("ReminderHeadline_nearlyCharged", { nickname })).toBe(`${nickname} is nearly charged`)
})
