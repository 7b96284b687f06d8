import { IconDefinition } from "@fortawesome/fontawesome-common-types"
import { faCircleCheck } from "@fortawesome/free-solid-svg-icons/faCircleCheck"
import { faCircleInfo } from "@fortawesome/free-solid-svg-icons/faCircleInfo"
import { faTriangleExclamation } from "@fortawesome/free-solid-svg-icons/faTriangleExclamation"
import ToastCard from "components/ToastCard"
import { ReactElement } from "react"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import Toast, { ToastConfig } from "react-native-toast-message"
import { ColorName } from "utils/theme"

/** The library keeps a hidden toast mounted off screen, where a screen reader would still find its text. */
const createRenderer =
    (icon: IconDefinition, iconColor: ColorName): ToastConfig[string] =>
    ({ isVisible, text1 = "", text2 }) =>
        isVisible && <ToastCard icon={icon} iconColor={iconColor} title={text1} detail={text2} />

const TOAST_CONFIG: ToastConfig = {
    success: createRenderer(faCircleCheck, "charging"),
    info: createRenderer(faCircleInfo, "accent"),
    error: createRenderer(faTriangleExclamation, "warning")
}

const ToastHost = (): ReactElement => <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top} />

export default ToastHost
