<resources>
    <string name="action_lock">Lock</string>
    <string name="action_unlock">Unlock</string>
    <string name="action_boot">Boot</string>
    <string name="action_flash">Flash</string>
    <string name="action_heat">Quick Heat</string>

    <string name="question_lock">Lock %1$s?</string>
    <string name="question_unlock">Unlock %1$s?</string>
    <string name="question_boot">Unlatch the boot of %1$s?</string>
    <string name="question_flash">Flash the lights of %1$s?</string>
    <string name="question_heat">Heat the cabin of %1$s?</string>

    <string name="hint_hold">Press and hold to confirm</string>
    <string name="hint_screen_lock">Set a screen lock on this watch to use Unlock and Boot.</string>

    <string name="request_sending">Sending…</string>
    <string name="request_phone_unreachable">Can\'t reach your phone. Bring it closer and try again.</string>
    <string name="request_unknown_outcome">No answer yet. Check the car before you try again.</string>
</resources>
