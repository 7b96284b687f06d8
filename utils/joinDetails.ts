/** Joins the details that are present into one line: "450 m · 150 kW". */
export const joinDetails = (details: (string | false | null | undefined)[]): string => details.filter(Boolean).join(" · ")
