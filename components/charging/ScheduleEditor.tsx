import { CarStateProps } from "components/car/CarStateProps"
import ScheduleWindow from "components/charging/ScheduleWindow"
import SettingBadge from "components/charging/SettingBadge"
import SettingFooter from "components/charging/SettingFooter"
import DailyTimeRow from "components/DailyTimeRow"
import FigureCard from "components/FigureCard"
import Notice from "components/Notice"
import SwitchRow from "components/SwitchRow"
import { useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { ChargeSchedule, chargeScheduleParamsSchema, isSameSchedule } from "models/chargeSchedule"
import { countMinutesBetween, getUtcOffsetMinutes } from "models/dailyTime"
import { MINUTE_MS } from "models/time"
import { ReactElement, useState } from "react"
import { formatDuration } from "utils/formatTime"
import { translate } from "utils/i18n"

const SUGGESTED_SCHEDULE: ChargeSchedule = { isOn: false, start: "23:30", stop: "05:30" }

/** A schedule that was never set is off and has equal times. */
const prefillSchedule = (schedule: ChargeSchedule | null): ChargeSchedule =>
    schedule && (schedule.isOn || schedule.start !== schedule.stop) ? schedule : SUGGESTED_SCHEDULE

const describeDuration = ({ isOn, start, stop }: ChargeSchedule): string =>
    isOn && start !== stop
        ? translate("Schedule_DailyLabel", { duration: formatDuration(countMinutesBetween(start, stop) * MINUTE_MS) })
        : translate("Schedule_Label")

const ScheduleEditor = ({ state }: CarStateProps): ReactElement => {
    const { clockStore } = useStore()
    // Only the edited fields, so that a fresh read replaces the cached values of the others.
    const [edits, setEdits] = useState<Partial<ChargeSchedule>>({})
    const savedSchedule = prefillSchedule(state.pendingChargeSchedule ?? state.chargeSchedule)
    const schedule = { ...savedSchedule, ...edits }
    const params = { ...schedule, utcOffsetMinutes: getUtcOffsetMinutes(clockStore.now) }
    const isChanged = !isSameSchedule(schedule, savedSchedule)
    const isValid = chargeScheduleParamsSchema.safeParse(params).success

    return (
        <>
            <FigureCard
                label={describeDuration(schedule)}
                badge={<SettingBadge isChanged={isChanged} isPending={state.pendingChargeSchedule !== null} />}
            >
                <ScheduleWindow schedule={schedule} />
            </FigureCard>
            <SwitchRow title={translate("Schedule_Switch")} isOn={schedule.isOn} onChange={(isOn) => setEdits({ ...edits, isOn })} />
            <DailyTimeRow
                title={translate("Schedule_Start")}
                value={schedule.start}
                onChange={(start) => setEdits({ ...edits, start, isOn: true })}
            />
            <DailyTimeRow title={translate("Schedule_Stop")} value={schedule.stop} onChange={(stop) => setEdits({ ...edits, stop, isOn: true })} />
            {!isValid && <Notice text={translate("Schedule_EqualTimes")} />}
            <SettingFooter
                state={state}
                type="setChargeSchedule"
                action={isChanged && isValid ? { type: "setChargeSchedule", params } : null}
                hint={translate("Schedule_Hint")}
            />
        </>
    )
}

export default observer(ScheduleEditor)
