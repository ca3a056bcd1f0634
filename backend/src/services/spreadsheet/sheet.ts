export interface SheetRow {
  /** As a spreadsheet program numbers it, from 1. */
  row: number
  cells: string[]
}

/** The file cannot be read as a table. The message is fit to show, and says what to do. */
export class UnreadableSheet extends Error {}
