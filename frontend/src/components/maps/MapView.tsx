import { type StyleProp, View, type ViewStyle } from "react-native"
import { onDemand } from "@/components/ui/onDemand"
import { SurfaceContext } from "@/components/ui/surface"
import { colors, radius } from "@/theme"
import type { MapProps } from "./map.types"

const MapFrame = onDemand(() => import("./MapFrame"), null)

/** The app's map, loaded when first shown: Google's where there is a key, and otherwise a drawn one. Give it a height. */
const MapView = ({ style, ...props }: MapProps & { style: StyleProp<ViewStyle> }) => (
  <View role="group" aria-label={props.label} style={[{ overflow: "hidden", borderRadius: radius.md, backgroundColor: colors.mist }, style]}>
    <SurfaceContext value="sheet"><MapFrame {...props} /></SurfaceContext>
  </View>
)

export default MapView
