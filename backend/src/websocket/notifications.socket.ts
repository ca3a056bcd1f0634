import type { SocketHandler } from "./handler"

export const notificationSocketHandlers: SocketHandler[] = []
