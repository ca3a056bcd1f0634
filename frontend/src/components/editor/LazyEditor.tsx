import { lazy, Suspense } from "react"
import Spinner from "@/components/ui/Spinner"

// Two routes show the editor, and what two routes import is sent to every visitor.
const EditorScreen = lazy(() => import("./EditorScreen"))

const LazyEditor = ({ eventId }: { eventId?: string }) => <Suspense fallback={<Spinner />}><EditorScreen eventId={eventId} /></Suspense>

export default LazyEditor
