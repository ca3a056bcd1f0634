import { systemApi } from "@racefinder/shared/api/system"
import { request } from "./api"

export const fetchHealth = () => request(systemApi.health)
export const fetchSiteInfo = () => request(systemApi.site)
