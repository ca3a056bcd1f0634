import { BottomSheetBackdrop, type BottomSheetBackdropProps, BottomSheetModal, BottomSheetScrollView } from "@gorhom/bottom-sheet"
import { useEffect, useRef } from "react"
import { BackHandler } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { contentWidths, radius, space } from "@/theme"
import SheetHeader, { type SheetProps } from "./SheetHeader"
import { SurfaceContext } from "./surface"

/** A white bottom sheet, open for as long as it is rendered. */
const Sheet = ({ title, onClose, footer, children }: SheetProps) => {
  const modal = useRef<BottomSheetModal>(null)
  const insets = useSafeAreaInsets()

  useEffect(() => modal.current?.present(), [])
  useEffect(() => {
    const back = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose()
      return true
    })
    return () => back.remove()
  }, [onClose])

  // No gesture dismisses it by itself, because the parent may first ask about unsaved text.
  const backdrop = (props: BottomSheetBackdropProps) => <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} pressBehavior={0} onPress={onClose} />

  return (
    <BottomSheetModal
      ref={modal}
      stackBehavior="push"
      topInset={insets.top}
      enablePanDownToClose={false}
      handleComponent={null}
      keyboardBlurBehavior="restore"
      accessible={false}
      backdropComponent={backdrop}
      backgroundStyle={{ borderRadius: radius.lg }}
    >
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ width: "100%", maxWidth: contentWidths.regular, alignSelf: "center", gap: space.lg, padding: space.lg, paddingBottom: insets.bottom + space.lg }}
      >
        <SurfaceContext value="sheet">
          <SheetHeader title={title} onClose={onClose} />
          {children}
          {footer}
        </SurfaceContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  )
}

export default Sheet
