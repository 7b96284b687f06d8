import kotlin from "@ast-grep/lang-kotlin"
import swift from "@ast-grep/lang-swift"
import { parse, registerDynamicLanguage, SgNode } from "@ast-grep/napi"
import { DOMParser, onWarningStopParsing } from "@xmldom/xmldom"
import { checkEachFile, NativeFiles } from "scripts/native/nativeFiles"

registerDynamicLanguage({ kotlin, swift })

// The parser recovers from a missing token, such as a closing brace, by inserting an empty leaf.
const findInvalidNodes = (node: SgNode): SgNode[] =>
    node.kind() === "ERROR" || (node.isLeaf() && node.text() === "") ? [node] : node.children().flatMap(findInvalidNodes)

const checkCode = (language: "kotlin" | "swift", source: string): string[] =>
    findInvalidNodes(parse(language, source).root()).map((node) => `syntax error at line ${node.range().start.line + 1}`)

const checkXml = (source: string): string[] => {
    new DOMParser({ onError: onWarningStopParsing }).parseFromString(source, "text/xml")

    return []
}

export const checkSyntax = (files: NativeFiles): string[] => [
    ...checkEachFile(files, /\.swift$/, (source) => checkCode("swift", source)),
    ...checkEachFile(files, /\.kt$/, (source) => checkCode("kotlin", source)),
    ...checkEachFile(files, /\.(xml|storyboard|xcscheme)$/, checkXml)
]
