import { fireEvent, screen } from "@testing-library/react-native"
import { fetchDirectedEvents, fetchEventSetup } from "@/services/directingService"
import { openApp, signInAs } from "../../../../tests/support/openApp"

const race = async (q: string) => (await fetchDirectedEvents({ q })).items[0]

test("the dashboard shows each race's status and entries, and opens its overview", async () => {
  await signInAs("director")
  openApp("/manage")
  await screen.findByText("Lantern Run")
  expect(screen.getByText("Draft")).toBeTruthy()
  expect(screen.getByText(/^\d+ of 3,820 places taken$/)).toBeTruthy()

  fireEvent.press(screen.getByText("Heath Hills 10K"))
  await screen.findByText("runners checked in")
  expect(screen.getByText("Cancel event")).toBeTruthy()
})

test("the editor shows a start in the venue's time, and keeps the form when the server refuses a cap", async () => {
  await signInAs("director")
  const { id } = await race("riverside")
  openApp(`/manage/${id}/edit`)
  expect((await screen.findAllByLabelText("Start, time"))[0].props.value).toBe("09:00")

  fireEvent.changeText(screen.getAllByLabelText("Cap")[0], "1")
  fireEvent.press(screen.getByText("Save changes"))
  await screen.findByText(/^Must be at least \d+, with \d+ places sold/)
  expect(screen.getAllByLabelText("Cap")[0].props.value).toBe("1")
  expect((await fetchEventSetup(id)).distances[0].cap).toBe(3000)
})
