module.exports = {
    dependencies: {
        // Its Android half is a stub that does not compile. The Wear OS link is in android/app.
        "react-native-watch-connectivity": { platforms: { android: null } }
    }
}
