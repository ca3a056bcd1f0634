import LazyEditor from "@/components/editor/LazyEditor"

const NewEventPage = () => <LazyEditor />

export default NewEventPage
