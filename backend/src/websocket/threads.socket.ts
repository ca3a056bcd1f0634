import type { SocketHandler } from "./handler"

export const threadSocketHandlers: SocketHandler[] = []
