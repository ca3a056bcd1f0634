import { colors } from "@/theme"

export const MAP_COLORS = { water: "#A9CBEE", land: "#F4F7F1", border: "#8FA9C4", builtUp: "#E2E5E4" } as const

export const RING = { stroke: colors.blue, strokeWidth: 2, fill: "rgba(0, 98, 204, 0.06)" } as const
