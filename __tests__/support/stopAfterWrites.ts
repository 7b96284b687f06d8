import { stopProcess } from "__tests__/support/appProcess"

/** Lets `writeCount` storage and keychain writes of counted keys through, and ends the process instead of the next. Returns the spies. */
export const stopAfterWrites = (phone, writeCount, isCounted: (key: string) => boolean = () => true) => {
    let remainingCount = writeCount

    return [phone.storage, phone.keychain.storage].flatMap((storage) =>
        ["setItem", "removeMany"].map((method) => {
            const write = storage[method].bind(storage)

            return jest
                .spyOn(storage, method)
                .mockImplementation((...args) => (!isCounted(String(args[0])) || remainingCount-- > 0 ? write(...args) : new Promise(stopProcess)))
        })
    )
}
