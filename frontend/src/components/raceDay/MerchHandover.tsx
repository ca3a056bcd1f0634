import Toggle from "@/components/ui/Toggle"
import { useAction } from "@/hooks/useAction"
import { useOnline } from "@/hooks/useOnline"
import { type ListedEntrant, startListKey } from "@/hooks/useStartList"
import { markMerchCollected } from "@/services/raceDayService"

const MerchHandover = ({ eventId, entrant }: { eventId: string, entrant: ListedEntrant }) => {
  const mark = useAction((collected: boolean) => markMerchCollected(entrant.id, collected), { refreshes: [startListKey(eventId)] })
  const online = useOnline()
  const goods = [
    ...entrant.shirtSize ? [`Race shirt, ${entrant.shirtSize}`] : [],
    ...entrant.merch.map(({ name, size, qty }) => `${qty} × ${name}${size && `, ${size}`}`),
  ]
  return goods.length > 0 && (
    <Toggle label="Merchandise collected" hint={goods.join("\n")} value={entrant.merchCollectedAt !== null} disabled={!online || mark.isPending} onChange={mark.run} />
  )
}

export default MerchHandover
