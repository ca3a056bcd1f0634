import { links } from "@racefinder/shared/rules/links"
import { onlineManager } from "@tanstack/react-query"
import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import { fetchMyShifts, fetchShift } from "@/services/volunteerService"
import { queryClient } from "@/store/queryClient"
import { openApp, signInAs } from "../../../../tests/support/openApp"

const volunteersShift = async (role: string) => {
  await signInAs("volunteer")
  return (await fetchMyShifts()).items.find((shift) => shift.role === role)!
}

afterEach(() => onlineManager.setOnline(true))

test("a volunteer reads where to go and says that they are here", async () => {
  const shift = await volunteersShift("Check-in")
  openApp(links.shift(shift.id))
  await screen.findByText("Registration tent")
  expect(screen.getByText("Lee Lead")).toBeTruthy()

  fireEvent.press(screen.getByText("I'm here"))
  await screen.findByText("Arrived")
  expect((await fetchShift(shift.id)).viewer.status).toBe("arrived")
})

test("a shift that was never opened is readable offline", async () => {
  const shift = await volunteersShift("Water station 2")
  const more = openApp(links.more)
  await waitFor(() => expect(queryClient.getQueryData(["myShifts", "all"])).toBeDefined())
  more.unmount()

  onlineManager.setOnline(false)
  openApp(links.shift(shift.id))
  await screen.findByText(shift.instructions)
  expect(screen.getByRole("button", { name: "Drop out" })).toBeDisabled()
})

test("a director goes from the gaps to the requests, and approves one", async () => {
  const { eventId } = await volunteersShift("Water station 2")
  await signInAs("director")
  openApp(links.roster(eventId))
  await screen.findByText("111 of 120 filled")
  await screen.findByText("4 of 8 · 4 short")

  fireEvent.press(screen.getByText("3 requests to answer"))
  fireEvent.press((await screen.findAllByText("Approve"))[0]!)
  await screen.findByText("2 assignments")
})
