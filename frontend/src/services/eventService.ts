import { eventsApi } from "@racefinder/shared/api/events"
import { request } from "./api"

export const fetchEventDetail = (id: string) => request(eventsApi.read, { params: { id } })
