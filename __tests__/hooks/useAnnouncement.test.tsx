import { render, screen } from "@testing-library/react-native"
import LockableContent from "components/LockableContent"
import { useAnnouncement } from "hooks/useAnnouncement"
import { AccessibilityInfo } from "react-native"

const Announcement = ({ text }) => {
    useAnnouncement(text)

    return null
}

const createContent = ({ isLocked, text }) => (
    <LockableContent isLocked={isLocked}>
        <Announcement text={text} />
    </LockableContent>
)

test("a text that appears behind the lock is announced only after the unlock", () => {
    render(createContent({ isLocked: false, text: null }))

    screen.rerender(createContent({ isLocked: true, text: "Unlocking" }))
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled()

    screen.rerender(createContent({ isLocked: false, text: "Unlocking" }))
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Unlocking")
})
