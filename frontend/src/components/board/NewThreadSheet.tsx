import type { AudienceChoice } from "@racefinder/shared/schemas/thread"
import type { ThreadPurpose } from "@racefinder/shared/schemas/threadKinds"
import { useState } from "react"
import Column from "@/components/ui/Column"
import ListRow from "@/components/ui/ListRow"
import Sheet from "@/components/ui/Sheet"
import NewThreadForm from "./NewThreadForm"
import { PURPOSES } from "./purposes"

interface Props {
  eventId: string
  audiences: AudienceChoice[]
  onStarted: (threadId: string) => void
  onClose: () => void
}

const NewThreadSheet = (props: Props) => {
  const [purpose, setPurpose] = useState<ThreadPurpose | null>(null)
  if (purpose) return <NewThreadForm purpose={purpose} {...props} />
  const offered: ThreadPurpose[] = props.audiences.some(({ canAnnounce }) => canAnnounce) ? ["announcement", "problem", "discussion"] : ["problem", "discussion"]
  return (
    <Sheet title="New thread" onClose={props.onClose}>
      <Column gap="none">
        {offered.map((option) => {
          const { action, detail, icon } = PURPOSES[option]
          return <ListRow key={option} title={action} detail={detail} icon={icon} onPress={() => setPurpose(option)} />
        })}
      </Column>
    </Sheet>
  )
}

export default NewThreadSheet
