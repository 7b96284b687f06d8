import { checkEachFile, findCaptures, getSource, NativeFiles } from "scripts/native/nativeFiles"

const WIDGET_BUNDLE_PATH = "ios/UrsaWidgets/UrsaWidgetBundle.swift"
const SHORTCUTS_PATH = "ios/Ursa/UrsaShortcuts.swift"
const APPLICATION_NAME_TOKEN = "\\(.applicationName)"

const REGISTRIES = [
    { registryPath: WIDGET_BUNDLE_PATH, typePattern: /^struct (\w+): Widget\b/gm },
    { registryPath: SHORTCUTS_PATH, typePattern: /^struct (\w+): (?:AppIntent|LiveActivityIntent)\b/gm }
]

const checkPhrases = (files: NativeFiles): string[] =>
    findCaptures(getSource(files, SHORTCUTS_PATH), /phrases: \[(.*?)\]/gs)
        .flatMap((phraseList) => findCaptures(phraseList, /"(.*?)"/g))
        .filter((phrase) => !phrase.includes(APPLICATION_NAME_TOKEN))
        .map((phrase) => `${SHORTCUTS_PATH}: phrase "${phrase}" lacks ${APPLICATION_NAME_TOKEN}`)

/** The system offers only the widgets in the WidgetBundle, and Siri only the intents in the AppShortcutsProvider. */
export const checkSwiftRegistrations = (files: NativeFiles): string[] => [
    ...REGISTRIES.flatMap(({ registryPath, typePattern }) =>
        checkEachFile(files, /\.swift$/, (source) =>
            findCaptures(source, typePattern)
                .filter((typeName) => !getSource(files, registryPath).includes(` ${typeName}()`))
                .map((typeName) => `${typeName} is not registered in ${registryPath}`)
        )
    ),
    ...checkPhrases(files)
]
