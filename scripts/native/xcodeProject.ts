import { parse } from "@bacons/xcode/json"
import { checkEachFile, findCaptures, NativeFiles } from "scripts/native/nativeFiles"
import { z } from "zod"

const APP_TARGET = "Ursa"
const EMBEDDED_TARGETS = ["UrsaWidgets", "UrsaWatch"]
const TARGETS = [APP_TARGET, ...EMBEDDED_TARGETS]
const SOURCE_DIRECTORIES = [...TARGETS, "Shared"]

const COMMENT_LINE_PATTERN = /^ *\/\/.*$/gm
const DECLARATION_PATTERN = /^(?:struct |enum | *func | +init\()(\w+)/gm

const idListSchema = z.array(z.string()).default([])
const projectObjectSchema = z.object({
    isa: z.string(),
    name: z.string().default(""),
    path: z.string().default(""),
    fileRef: z.string().default(""),
    productReference: z.string().default(""),
    target: z.string().default(""),
    buildPhases: idListSchema,
    children: idListSchema,
    dependencies: idListSchema,
    files: idListSchema
})
type ProjectObject = z.infer<typeof projectObjectSchema>
type ProjectObjects = Record<string, ProjectObject>

const getTarget = (objects: ProjectObjects, targetName: string): ProjectObject => {
    const target = Object.values(objects).find(({ isa, name }) => isa === "PBXNativeTarget" && name === targetName)

    if (!target) {
        throw new Error(`target ${targetName} does not exist`)
    }

    return target
}

const getPhaseFileIds = (objects: ProjectObjects, targetName: string, phaseType: string): string[] =>
    getTarget(objects, targetName)
        .buildPhases.filter((phaseId) => objects[phaseId]?.isa === phaseType)
        .flatMap((phaseId) => objects[phaseId]?.files ?? [])
        .flatMap((buildFileId) => objects[buildFileId]?.fileRef ?? [])

const checkEmbedding = (objects: ProjectObjects, targetName: string): string[] => {
    const target = getTarget(objects, targetName)
    const isCopied = getPhaseFileIds(objects, APP_TARGET, "PBXCopyFilesBuildPhase").includes(target.productReference)
    const isDependency = getTarget(objects, APP_TARGET).dependencies.some((id) => objects[objects[id]?.target ?? ""] === target)

    return isCopied && isDependency ? [] : [`target ${APP_TARGET} must embed and depend on ${targetName}`]
}

const listFileReferences = (objects: ProjectObjects): { id: string; path: string }[] =>
    Object.values(objects)
        .filter(({ isa, path }) => isa === "PBXGroup" && SOURCE_DIRECTORIES.includes(path))
        .flatMap((group) => group.children.map((id) => ({ id, path: `ios/${group.path}/${objects[id]?.path}` })))

const listCompiledPaths = (objects: ProjectObjects, targetName: string): string[] => {
    const compiledIds = getPhaseFileIds(objects, targetName, "PBXSourcesBuildPhase")

    return listFileReferences(objects)
        .filter(({ id }) => compiledIds.includes(id))
        .map(({ path }) => path)
}

const checkFileList = (objects: ProjectObjects, filePaths: string[]): string[] => {
    // A file in a target's directory belongs to that target. Any target may compile a shared file.
    const isCompiled = (filePath: string): boolean => {
        const [, directory = ""] = filePath.split("/")
        const targetNames = TARGETS.includes(directory) ? [directory] : TARGETS

        return targetNames.some((targetName) => listCompiledPaths(objects, targetName).includes(filePath))
    }
    const isOnDisk = (path: string): boolean => filePaths.some((filePath) => filePath === path || filePath.startsWith(`${path}/`))

    return [
        ...filePaths.filter((path) => /\.(swift|mm)$/.test(path) && !isCompiled(path)).map((path) => `${path} is not compiled by its target`),
        ...listFileReferences(objects)
            .filter(({ path }) => !isOnDisk(path))
            .map(({ path }) => `${path} is listed but does not exist`)
    ]
}

/** A target must compile each shared file that declares a type, function or initializer label that it uses. */
const checkSharedFiles = (objects: ProjectObjects, files: NativeFiles, targetName: string): string[] => {
    const compiledPaths = listCompiledPaths(objects, targetName)
    const targetCode = compiledPaths
        .map((path) => files.get(path))
        .join("\n")
        .replaceAll(COMMENT_LINE_PATTERN, "")
    const declaredNames = findCaptures(targetCode, DECLARATION_PATTERN)
    const omittedFiles = [...files].filter(([path]) => path.startsWith("ios/Shared/") && !compiledPaths.includes(path))

    return omittedFiles.flatMap(([path, source]) =>
        findCaptures(source, DECLARATION_PATTERN)
            .filter((name) => !declaredNames.includes(name) && new RegExp(`\\b${name}\\b`).test(targetCode))
            .map((name) => `target ${targetName} uses ${name} but does not compile ${path}`)
    )
}

export const checkXcodeProject = (files: NativeFiles): string[] =>
    checkEachFile(files, /\.pbxproj$/, (source) => {
        const objects = z.record(z.string(), projectObjectSchema).parse(parse(source).objects)
        const danglingIds = findCaptures(source, /\b([0-9A-F]{24})\b/g).filter((id) => !(id in objects))

        if (danglingIds.length > 0) {
            return danglingIds.map((id) => `object ${id} is referenced but not defined`)
        }

        return [
            ...EMBEDDED_TARGETS.flatMap((targetName) => checkEmbedding(objects, targetName)),
            ...checkFileList(objects, [...files.keys()]),
            ...TARGETS.flatMap((targetName) => checkSharedFiles(objects, files, targetName))
        ]
    })
