export const ACCOUNTS_KEY_PREFIX = "accounts/"

export const getAccountKeyPrefix = (accountId: string): string => `${ACCOUNTS_KEY_PREFIX}${encodeURIComponent(accountId)}/`

/** Relative to the account's prefix. */
export const CARS_KEY_PREFIX = "cars/"

export const getCarKeyPrefix = (vin: string): string => `${CARS_KEY_PREFIX}${vin}/`
