/** The part of the library that Ursa uses. `@types/papaparse` would declare Node's globals, which Hermes lacks, in the whole app. */
declare module "papaparse" {
    const Papa: {
        BYTE_ORDER_MARK: string
        unparse(rows: (string | null)[][], config: { delimiter: string; quotes: boolean; escapeFormulae: RegExp }): string
    }

    export default Papa
}
