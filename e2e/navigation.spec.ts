import { PASSWORD } from "../backend/tests/support/client"
import { expect, test, testSite } from "./support/site"

const site = testSite()

test("a members' page sends a visitor to Sign in and back", async ({ open }) => {
  const runner = await site.member("Noor")
  const page = await open(site, null, "/more")
  await page.getByRole("textbox", { name: "Email" }).fill(runner.email)
  await page.getByLabel("Password", { exact: true }).fill(PASSWORD)
  await page.getByRole("button", { name: "Sign in", exact: true }).click()
  await expect(page.getByRole("link", { name: /Noor/ })).toBeVisible()
})

test("a session that the server ended returns to Sign in", async ({ open }) => {
  const runner = await site.member("Noor")
  const page = await open(site, runner, "/more")
  await expect(page.getByRole("link", { name: /Noor/ })).toBeVisible()
  await runner.post("/auth/logout")
  await expect(page).toHaveURL(/sign-in/)
  expect(await page.evaluate(() => localStorage.getItem("session"))).toBeNull()
})
