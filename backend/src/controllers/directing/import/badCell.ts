/** A cell that cannot be read. The message says what to write instead. */
export class BadCell extends Error {}

export const badCell = (advice: string): never => {
  throw new BadCell(advice)
}
