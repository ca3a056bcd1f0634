import type { SocketArea } from "./connection"

export const threadSocket: SocketArea = { frames: {} }
