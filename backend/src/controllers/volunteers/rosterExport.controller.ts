import { minutesOf, serves, STATUS_LABELS } from "@racefinder/shared/rules/shifts"
import { dateAndTimeIn } from "@racefinder/shared/rules/time"
import type { Deps } from "../../core/deps"
import { requireManagedShifts } from "../../core/permissions/shifts"
import type { UserRow } from "../../db/schema/accounts"
import { toCsv } from "../../services/spreadsheet/toCsv"
import { selectRoster } from "./roster.controller"

const HEADINGS = ["Name", "Email", "Phone", "Role", "Starts", "Ends", "Meeting point", "Status", "Hours", "Person's total hours"]

const asHours = (minutes: number): number => Math.round(minutes / 60 * 100) / 100

export const rosterCsv = async ({ db }: Deps, user: UserRow, eventId: string): Promise<string> => {
  const { managed, event: { timezone } } = await requireManagedShifts(db, user, eventId)
  const rows = await selectRoster(db, managed)
  return toCsv([HEADINGS, ...rows.map(({ person, email, phone, shift, meetingPoint, status, totalMinutes }) => [
    person.displayName, email ?? "", phone ?? "", shift.role, dateAndTimeIn(shift.startsAt, timezone), dateAndTimeIn(shift.endsAt, timezone), meetingPoint,
    STATUS_LABELS[status], asHours(serves(status) ? minutesOf(shift) : 0), asHours(totalMinutes),
  ])])
}
