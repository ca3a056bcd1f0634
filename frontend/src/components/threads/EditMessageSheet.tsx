import { type Message, messageEdit } from "@racefinder/shared/schemas/message"
import type { ThreadSummary } from "@racefinder/shared/schemas/thread"
import FormSheet from "@/components/forms/FormSheet"
import TextField from "@/components/forms/TextField"
import { useAction } from "@/hooks/useAction"
import { useZodForm } from "@/hooks/useZodForm"
import { editMessage } from "@/services/threadService"
import { receiveMessage } from "@/websocket/threadSocket"

const EditMessageSheet = ({ thread, message, onClose }: { thread: ThreadSummary, message: Message, onClose: () => void }) => {
  const form = useZodForm(messageEdit, { text: message.text })
  const edit = useAction(({ text }: { text: string }) => editMessage(message.id, text), { onSuccess: receiveMessage, refreshes: [["board", "past"]] })
  const asksAgain = thread.announcement !== null && message.seq === 1
  return (
    <FormSheet title="Edit message" form={form} submitLabel={asksAgain ? "Save and ask again" : "Save"} onSubmit={edit.submit} onClose={onClose}>
      <TextField control={form.control} name="text" label="Message" multiline autoFocus hint={asksAgain ? "Everyone is asked to acknowledge the new wording." : undefined} />
    </FormSheet>
  )
}

export default EditMessageSheet
