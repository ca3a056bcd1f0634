import { onDemand } from "@/components/ui/onDemand"

// Two routes show the editor, and what two routes import is sent to every visitor.
export default onDemand(() => import("./EditorScreen"))
