import type { SocketArea } from "./connection"
import { notificationSocket } from "./notificationSocket"
import { staleSocket } from "./staleSocket"
import { threadSocket } from "./threadSocket"

export const allSocketAreas: SocketArea[] = [notificationSocket, staleSocket, threadSocket]
