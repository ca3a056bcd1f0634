import { readCsv } from "./readCsv"
import { readXlsx } from "./readXlsx"
import type { SheetRow } from "./sheet"

const ZIP_SIGNATURE = "PK\x03\x04"

/**
 * The rows of a CSV or xlsx file that are not blank, as trimmed text. A workbook's dates come out as 2028-01-08,
 * and its times and durations as 09:00:00 and 29:53:28. Throws UnreadableSheet.
 */
export const readSheet = async ({ content }: { content: Buffer }): Promise<SheetRow[]> => {
  const rows: SheetRow[] = []
  const table = content.toString("latin1", 0, 4) === ZIP_SIGNATURE ? await readXlsx(content) : readCsv(content)
  table.forEach((raw, index) => {
    const cells = raw.map((cell) => cell.trim())
    if (cells.some(Boolean)) rows.push({ row: index + 1, cells })
  })
  return rows
}
