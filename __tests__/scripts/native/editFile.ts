import { getSource, readNativeFiles } from "scripts/native/nativeFiles"

/** Returns the project's native files with one replacement, made in memory. */
export const editFile = (path, pattern, replacement) => {
    const files = readNativeFiles()

    return files.set(path, getSource(files, path).replace(pattern, replacement))
}
