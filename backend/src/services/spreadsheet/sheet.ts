export interface SheetRow {
  /** As a spreadsheet program numbers it, from 1. */
  row: number
  cells: string[]
}

// A few megabytes of tiny cells fill hundreds in memory, so both readers count before they parse.
export const MAX_CELLS = 2_000_000

/** The file cannot be read as a table. The message is fit to show, and says what to do. */
export class UnreadableSheet extends Error {}
