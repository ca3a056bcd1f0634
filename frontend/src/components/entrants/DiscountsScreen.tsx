import { links } from "@racefinder/shared/rules/links"
import { useState } from "react"
import LoadedScreen from "@/components/layout/LoadedScreen"
import Screen from "@/components/layout/Screen"
import AddButton from "@/components/ui/AddButton"
import EmptyState from "@/components/ui/EmptyState"
import PagedList from "@/components/ui/PagedList"
import { useDiscountCodes } from "@/hooks/useEntrants"
import { useEvent } from "@/hooks/useEvent"
import DiscountRow from "./DiscountRow"
import DiscountSheet from "./DiscountSheet"

const DiscountsScreen = ({ eventId }: { eventId: string }) => {
  const codes = useDiscountCodes(eventId)
  const [adding, setAdding] = useState(false)
  const header = { title: "Discount codes", back: links.manage(eventId) }
  return (
    <LoadedScreen query={useEvent(eventId)} {...header}>
      {(event) => (
        <Screen {...header} subtitle={event.title} scroll={false} floating={codes.data && <AddButton label="New discount code" onPress={() => setAdding(true)} />}>
          <PagedList
            query={codes}
            keyOf={(discount) => discount.id}
            renderItem={(discount) => <DiscountRow event={event} discount={discount} />}
            empty={<EmptyState icon="discount" title="No discount codes" message="Make one for a club, a sponsor or your volunteers. It comes off the entry fee." />}
          />
          {adding && <DiscountSheet event={event} onClose={() => setAdding(false)} />}
        </Screen>
      )}
    </LoadedScreen>
  )
}

export default DiscountsScreen
