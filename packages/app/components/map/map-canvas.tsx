import Constants from "expo-constants";
import { useColorScheme } from "nativewind";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import MapView from "react-native-maps";
import { isSameCamera } from "./camera";
import { COVERED_EDGE, GLIDE_MS, type MapCanvasProps } from "./contract";
import { cameraOfRegion, regionOf } from "./region";

const WITHOUT_BUSINESSES = [{ featureType: "poi.business", stylers: [{ visibility: "off" }] }];
// The same above as below, which keeps the centre where it is.
const PADDING = { top: COVERED_EDGE, bottom: COVERED_EDGE, left: 0, right: 0 };

/** Google's map crashes an Android build that has no key. */
export function useHasMap(): boolean {
  return Platform.OS !== "android" || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
}

/** Google's map takes its theme only when it is made, so Android makes a new one. */
export function MapCanvas(props: MapCanvasProps): ReactElement {
  const { colorScheme } = useColorScheme();
  return <NativeMap key={Platform.OS === "android" ? colorScheme : undefined} {...props} />;
}

function NativeMap({ camera, size, label, onMoved, children }: MapCanvasProps) {
  const map = useRef<MapView>(null);
  const shown = useRef(camera);
  const [initialRegion] = useState(() => regionOf(camera, size));
  const [isReady, setReady] = useState(false);
  const { colorScheme } = useColorScheme();

  useEffect(() => {
    if (!isReady || isSameCamera(shown.current, camera)) return;
    shown.current = camera;
    map.current?.animateToRegion(regionOf(camera, size), GLIDE_MS);
  }, [camera, size, isReady]);

  return (
    <MapView
      ref={map}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      mapPadding={isReady ? PADDING : undefined}
      userInterfaceStyle={colorScheme}
      customMapStyle={WITHOUT_BUSINESSES}
      showsPointsOfInterests={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={(region) => {
        const moved = cameraOfRegion(region, size);
        if (!isReady || isSameCamera(shown.current, moved)) return;
        shown.current = moved;
        onMoved(moved);
      }}
    >
      {children}
    </MapView>
  );
}
