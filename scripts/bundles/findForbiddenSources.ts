const FORBIDDEN_DIRECTORIES = ["dev/", "server/"]

/** Returns the `sourcePaths`, relative to the project root, that a release bundle must not contain. */
export const findForbiddenSources = (sourcePaths: string[]): string[] =>
    sourcePaths.filter((sourcePath) => FORBIDDEN_DIRECTORIES.some((directory) => sourcePath.startsWith(directory)))
