import type { SocketArea } from "./connection"

export const notificationSocket: SocketArea = { frames: {} }
