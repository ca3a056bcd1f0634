export { default as RosterScreen } from "./RosterScreen"
export { default as ShiftScreen } from "./ShiftScreen"
export { default as VolunteerScreen } from "./VolunteerScreen"
