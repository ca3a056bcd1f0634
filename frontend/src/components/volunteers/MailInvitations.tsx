import type { Shift } from "@racefinder/shared/schemas/shift"
import Button from "@/components/ui/Button"
import IconButton from "@/components/ui/IconButton"
import ListRow from "@/components/ui/ListRow"
import Section from "@/components/ui/Section"
import { useCrewLinks } from "@/hooks/useRoster"
import { useCrewAction } from "@/hooks/useShifts"
import { revokeCrewLink } from "@/services/volunteerService"

const MailInvitations = ({ shift }: { shift: Shift }) => {
  const { data, hasNextPage, isFetchingNextPage, fetchNextPage } = useCrewLinks(shift.eventId, shift.id)
  const withdraw = useCrewAction(shift.eventId, revokeCrewLink, { success: "Invitation withdrawn" })
  const invitations = data?.items.flatMap(({ id, email }) => email ? [{ id, email }] : []) ?? []
  return invitations.length > 0 && (
    <Section title="Invited by email">
      {invitations.map(({ id, email }) => (
        <ListRow key={id} icon="mail" title={email} detail="No answer yet" trailing={(
          <IconButton icon="close" label={`Withdraw the invitation of ${email}`} writes onPress={() => withdraw.run(id)} />
        )} />
      ))}
      {hasNextPage && <Button label="Show more" variant="plain" busy={isFetchingNextPage} onPress={() => fetchNextPage()} />}
    </Section>
  )
}

export default MailInvitations
