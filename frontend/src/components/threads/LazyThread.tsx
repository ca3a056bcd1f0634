import { lazy, Suspense } from "react"
import Spinner from "@/components/ui/Spinner"
import type { ThreadViewProps } from "./ThreadView"

const ThreadView = lazy(() => import("./ThreadView"))

/** Three pages show a thread, and this keeps its code out of the bundle that every page loads. */
const LazyThread = (props: ThreadViewProps) => <Suspense fallback={<Spinner />}><ThreadView key={`${props.threadId}:${props.at}`} {...props} /></Suspense>

export default LazyThread
