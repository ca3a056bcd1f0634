import { APIProvider, Circle, Map as GoogleMap } from "@vis.gl/react-google-maps"
import { useRef } from "react"
import type { GroundProps } from "./map.types"
import { RING } from "./mapLook"

const GoogleWebGround = ({ apiKey, onFailure, camera, ring, still, onMove, onPress }: GroundProps & { apiKey: string, onFailure: () => void }) => {
  const touched = useRef(false)
  const markTouched = (): void => {
    touched.current = true
  }
  return (
    <APIProvider apiKey={apiKey} onError={onFailure}>
      <div style={{ position: "absolute", inset: 0 }} onPointerDownCapture={markTouched} onWheelCapture={markTouched} onKeyDownCapture={markTouched}>
        <GoogleMap
          center={{ lat: camera.lat, lng: camera.lon }}
          zoom={camera.zoom}
          isFractionalZoomEnabled
          disableDefaultUI
          clickableIcons={false}
          gestureHandling={still ? "none" : "greedy"}
          // Google also reports the camera that it was given, which is no move of the user's.
          onCameraChanged={({ detail: { center, zoom } }) => touched.current && onMove({ lat: center.lat, lon: center.lng, zoom })}
          onClick={({ detail: { latLng } }) => latLng && onPress?.({ lat: latLng.lat, lon: latLng.lng })}
        >
          {ring && (
            <Circle center={{ lat: ring.lat, lng: ring.lon }} radius={ring.radiusKm * 1000} clickable={false}
              strokeColor={RING.stroke} strokeWeight={RING.strokeWidth} fillColor={RING.stroke} fillOpacity={0.04} />
          )}
        </GoogleMap>
      </div>
    </APIProvider>
  )
}

export default GoogleWebGround
