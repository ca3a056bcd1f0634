import { BottomSheetModalProvider } from "@gorhom/bottom-sheet"
import type { ReactNode } from "react"
import { GestureHandlerRootView } from "react-native-gesture-handler"

/** What bottom sheets need above them. */
const GestureRoot = ({ children }: { children: ReactNode }) => (
  <GestureHandlerRootView>
    <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
  </GestureHandlerRootView>
)

export default GestureRoot
