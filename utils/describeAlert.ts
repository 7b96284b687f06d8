import { AlertType } from "models/carAlert"
import { CarProblem } from "models/carProblem"
import { CarState } from "models/carState"
import { formatPercent } from "utils/formatMeasurement"
import { translate } from "utils/i18n"

interface AlertTexts {
    title: string
    text: string
}

const describeOpenPart = (problem: CarProblem): string[] =>
    problem.type === "unsecured" && problem.part !== "lock" ? [`${translate(`Attention_${problem.part}`)}.`] : []

const describeTyre = (problem: CarProblem, { tyres }: CarState): string[] =>
    problem.type === "lowTyre" && tyres?.[problem.wheel].warning === problem.warning
        ? [translate(`TyreSentence_${problem.warning}`, { wheel: translate(`Wheel_${problem.wheel}`) })]
        : []

/** `problems` are all of `type`. */
export const describeAlert = (type: AlertType, problems: CarProblem[], nickname: string, state: CarState): AlertTexts => {
    const title = translate(`AlertHeadline_${type}`, { nickname })
    const openParts = problems.flatMap(describeOpenPart)

    if (type === "lowTyre") {
        return { title, text: problems.flatMap((problem) => describeTyre(problem, state)).join(" ") }
    }

    return openParts.length > 0
        ? { title: translate("AlertHeadline_open", { nickname }), text: openParts.join(" ") }
        : { title, text: translate(`AlertText_${type}`, { level: formatPercent(state.batteryPct) }) }
}
