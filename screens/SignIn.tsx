import carImage from "assets/car.png"
import AppText from "components/AppText"
import BrandGradient from "components/BrandGradient"
import SignInForm from "components/signIn/SignInForm"
import UnreadableDataNotice from "components/UnreadableDataNotice"
import { ReactElement, useRef } from "react"
import { Image, KeyboardAvoidingView, LayoutChangeEvent, ScrollView, StyleSheet, View } from "react-native"
import { SafeAreaView, useSafeAreaInsets } from "react-native-safe-area-context"
import { translate } from "utils/i18n"
import { radii, sizes, spacing } from "utils/theme"

const styles = StyleSheet.create({
    screen: { flex: 1 },
    content: { flexGrow: 1 },
    hero: { flexGrow: 2, borderBottomLeftRadius: radii.panel, borderBottomRightRadius: radii.panel, overflow: "hidden" },
    column: { flexGrow: 1, width: "100%", maxWidth: sizes.maxContentWidth, alignSelf: "center", padding: spacing.xl },
    heroColumn: { justifyContent: "flex-end", paddingBottom: spacing.lg },
    carFrame: { flexGrow: 1, minHeight: 70, maxHeight: 170, marginTop: spacing.sm },
    car: { position: "absolute", width: "100%", height: "100%" },
    form: { gap: spacing.md },
    privacy: { marginTop: "auto", paddingTop: spacing.md }
})

const SignIn = (): ReactElement => {
    const topInset = useSafeAreaInsets().top
    const scrollRef = useRef<ScrollView>(null)
    const heroHeightRef = useRef(0)
    const viewportHeightRef = useRef(0)

    // The keyboard shrinks the scroll view. The hero then scrolls away, so that both fields and the button stay visible.
    const handleViewportLayout = ({ nativeEvent }: LayoutChangeEvent): void => {
        if (nativeEvent.layout.height < viewportHeightRef.current) {
            // The hero reports its new height in the same frame.
            requestAnimationFrame(() => scrollRef.current?.scrollTo({ y: heroHeightRef.current - topInset }))
        }

        viewportHeightRef.current = nativeEvent.layout.height
    }

    return (
        <KeyboardAvoidingView behavior="padding" style={styles.screen}>
            <ScrollView
                ref={scrollRef}
                contentContainerStyle={styles.content}
                keyboardShouldPersistTaps="handled"
                bounces={false}
                onLayout={handleViewportLayout}
            >
                <View style={styles.hero} onLayout={({ nativeEvent }) => (heroHeightRef.current = nativeEvent.layout.height)}>
                    <BrandGradient />
                    <SafeAreaView edges={["top", "right", "left"]} style={[styles.column, styles.heroColumn]}>
                        <AppText role="heading" variant="figure" color="textOnPrimary">
                            {translate("App_Name")}
                        </AppText>
                        <AppText variant="heading" color="textOnPrimary">
                            {translate("App_Tagline")}
                        </AppText>
                        <View aria-hidden style={styles.carFrame}>
                            <Image source={carImage} resizeMode="contain" style={styles.car} />
                        </View>
                    </SafeAreaView>
                </View>
                <SafeAreaView edges={["right", "bottom", "left"]} style={[styles.column, styles.form]}>
                    <AppText color="textSecondary">{translate("SignIn_Prompt")}</AppText>
                    <SignInForm />
                    <UnreadableDataNotice />
                    <AppText variant="caption" color="textSecondary" isCentered style={styles.privacy}>
                        {translate("SignIn_Privacy")}
                    </AppText>
                </SafeAreaView>
            </ScrollView>
        </KeyboardAvoidingView>
    )
}

export default SignIn
