import { Unzip, UnzipInflate, zipSync } from "fflate"
import { UnreadableSheet } from "./sheet"

const MAX_UNPACKED_MB = 80
const MAX_PARTS = 2000
const MAX_GRID_CELLS = 20_000_000
// Deflate expands at most about a thousandfold, so no step overshoots the limit by much.
const STEP_BYTES = 8 * 1024

/** Counts the bytes as they come out, because the sizes that a zip declares may be false. */
const unpack = (content: Buffer): Map<string, Buffer> => {
  const parts = new Map<string, Uint8Array[]>()
  let unpacked = 0
  const unzip = new Unzip((part) => {
    if (!/\.xml(\.rels)?$/.test(part.name)) return
    const chunks: Uint8Array[] = []
    parts.set(part.name, chunks)
    part.ondata = (error, chunk) => {
      if (error) throw error
      unpacked += chunk.length
      chunks.push(chunk)
    }
    part.start()
  })
  unzip.register(UnzipInflate)
  for (let offset = 0; offset < content.length; offset += STEP_BYTES) {
    unzip.push(content.subarray(offset, offset + STEP_BYTES), offset + STEP_BYTES >= content.length)
    if (unpacked > MAX_UNPACKED_MB * 1024 * 1024 || parts.size > MAX_PARTS) {
      throw new UnreadableSheet(`This workbook unpacks to more than ${MAX_UNPACKED_MB} MB. Save just the one sheet as CSV`)
    }
  }
  return new Map([...parts].map(([name, chunks]) => [name, Buffer.concat(chunks)]))
}

const columnNumber = (letters: string): number => [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0)

/** The reader fills in every cell up to the furthest one, so a tiny file with one far-off cell would exhaust memory. */
const gridSize = (xml: string): number => {
  let rows = xml.match(/[<:]row\b/g)?.length ?? 0
  let columns = 1
  for (const [, address = "", isEmpty] of xml.matchAll(/\sr\s*=\s*["']([^"']{0,20})(?:[^<>]{0,80}(\/>))?/g)) {
    const [, letters = "", row = Infinity] = /^([A-Z]*)(\d+)$/.exec(address) ?? []
    rows = Math.max(rows, Number(row))
    if (!isEmpty) columns = Math.max(columns, columnNumber(letters))
  }
  return rows * Math.max(columns, 10)
}

/** The workbook's XML, packed again without compression once it is known to be of a safe size. */
export const boundedWorkbook = (content: Buffer): Uint8Array => {
  const parts = unpack(content)
  if ([...parts.values()].some((part) => part.includes("sheetData") && gridSize(part.toString("latin1")) > MAX_GRID_CELLS)) {
    throw new UnreadableSheet("This workbook has cells far outside its table. Save just the one sheet as CSV")
  }
  return zipSync(Object.fromEntries(parts), { level: 0 })
}
