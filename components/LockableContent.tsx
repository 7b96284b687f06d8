import { BehindLockContext } from "providers/BehindLockContext"
import { ReactElement, ReactNode, useEffect, useState } from "react"
import { BackHandler, Keyboard, Platform, StyleSheet, View } from "react-native"
import { addBackHandler } from "utils/addBackHandler"

const styles = StyleSheet.create({
    // On iOS, `display: "none"` destroys the native views, with their scroll positions. A transparent view takes no focus there.
    hidden: Platform.select({ ios: { opacity: 0, pointerEvents: "none" }, default: { display: "none" } })
})

interface LockableContentProps {
    isLocked: boolean
    children: ReactNode
}

/** Mounts `children` at the first unlock. A later lock only hides them, so that they keep the owner's unsaved input. */
const LockableContent = ({ isLocked, children }: LockableContentProps): ReactElement => {
    const [hasBeenUnlocked, setHasBeenUnlocked] = useState(false)

    if (!isLocked && !hasBeenUnlocked) {
        setHasBeenUnlocked(true)
    }

    useEffect(() => {
        if (isLocked) {
            Keyboard.dismiss()

            return addBackHandler(() => BackHandler.exitApp())
        }
    }, [isLocked])

    return (
        <View collapsable={false} aria-hidden={isLocked} style={[StyleSheet.absoluteFill, isLocked && styles.hidden]}>
            <BehindLockContext value={isLocked}>{hasBeenUnlocked && children}</BehindLockContext>
        </View>
    )
}

export default LockableContent
