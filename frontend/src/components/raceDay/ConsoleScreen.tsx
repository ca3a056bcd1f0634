import { links } from "@racefinder/shared/rules/links"
import { useEffect } from "react"
import LoadedScreen from "@/components/layout/LoadedScreen"
import Screen from "@/components/layout/Screen"
import { prepareQrDecoder } from "@/device/qrDecoder"
import { useStartList } from "@/hooks/useStartList"
import Console from "./Console"

const ConsoleScreen = ({ eventId }: { eventId: string }) => {
  const header = { title: "Race-day console", back: links.event(eventId) }
  useEffect(prepareQrDecoder, [])
  return (
    <LoadedScreen {...header} query={useStartList(eventId)}>
      {(list) => (
        <Screen {...header} subtitle={list.title} width="wide" scroll={false} offlineMessage="Offline. Check-ins are kept here and sent when you are back.">
          <Console list={list} />
        </Screen>
      )}
    </LoadedScreen>
  )
}

export default ConsoleScreen
