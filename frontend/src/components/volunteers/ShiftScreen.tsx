import { links } from "@racefinder/shared/rules/links"
import { formatHours, phaseOf } from "@racefinder/shared/rules/shifts"
import { formatDay } from "@racefinder/shared/rules/time"
import LoadedScreen from "@/components/layout/LoadedScreen"
import Screen from "@/components/layout/Screen"
import Panes from "@/components/ui/Panes"
import { useShift } from "@/hooks/useMyShifts"
import { useNow } from "@/hooks/useNow"
import MyShiftActions from "./MyShiftActions"
import MyStanding from "./MyStanding"
import ShiftDetails from "./ShiftDetails"
import { dayOf, isMine, manages } from "./shiftFacts"
import ShiftMenu from "./ShiftMenu"
import ShiftPeople from "./ShiftPeople"

const ShiftScreen = ({ shiftId }: { shiftId: string }) => {
  const now = useNow()
  return (
    <LoadedScreen query={useShift(shiftId)} title="Shift" back={links.calendar}>
      {(shift) => {
        const header = { title: shift.role, actions: <ShiftMenu shift={shift} /> }
        const details = (
          <>
            {(isMine(shift) || !manages(shift)) && <MyStanding shift={shift} now={now} />}
            <ShiftDetails shift={shift} now={now} />
            <MyShiftActions shift={shift} now={now} />
          </>
        )
        if (!manages(shift)) return <Screen {...header} subtitle={shift.event.title} back={links.calendar}>{details}</Screen>
        // The hours come first, since a phone cuts the line short.
        const subtitle = [formatHours(shift, shift.event.timezone), formatDay(dayOf(shift)), shift.event.title].join(" · ")
        return (
          <Screen {...header} subtitle={subtitle} back={links.roster(shift.eventId)} width="wide">
            <Panes main={<ShiftPeople shift={shift} now={now} />} side={details} sideFirst={isMine(shift) && phaseOf(shift, now) === "upcoming"} />
          </Screen>
        )
      }}
    </LoadedScreen>
  )
}

export default ShiftScreen
