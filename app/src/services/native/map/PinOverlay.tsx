import { memo } from 'react';
import { Platform } from 'react-native';
import { Circle, Marker } from 'react-native-maps';

import { toLatLng } from './conversions';
import { dotImages } from './dotImages';
import { ViewMarker } from './ViewMarker';
import { zIndexes } from './zIndexes';
import { AVATAR_BUBBLE_HEIGHT, AvatarBubble } from '../../../components/map/AvatarBubble';
import { PositionDot } from '../../../components/map/markerDots';
import { getAccuracyFill, getOverlayColors } from '../../../components/map/overlayStyle';
import type { MapTheme } from '../../../components/map/overlayStyle';
import type { MapPin } from '../../map';

/**
 * Android's position dot is a bundled image, which draws even if a view marker fails. That of iOS
 * is a view: react-native-maps loads a marker image through `[RCTBridge currentBridge]`, which is
 * nil in React Native 0.86.
 */
export const PinOverlay = memo(function PinOverlay({
  theme,
  ...pin
}: MapPin & { theme: MapTheme }) {
  const colors = getOverlayColors(theme);
  const color = colors.pin[pin.tone];
  return (
    <>
      <Circle
        center={toLatLng(pin)}
        radius={pin.accuracyM}
        fillColor={getAccuracyFill(color)}
        strokeColor={getAccuracyFill(color)}
        zIndex={zIndexes.accuracy}
      />
      <ViewMarker
        position={pin}
        zIndex={zIndexes.avatarBubble}
        appearanceKey={[color, pin.wearerName, pin.localPhotoUri].join()}
        standingHeight={AVATAR_BUBBLE_HEIGHT}
      >
        <AvatarBubble pin={pin} colors={colors} />
      </ViewMarker>
      {Platform.OS === 'android' ? (
        <Marker
          testID={`map-pin-${pin.tone}`}
          coordinate={toLatLng(pin)}
          image={dotImages[theme][pin.tone]}
          anchor={{ x: 0.5, y: 0.5 }}
          zIndex={zIndexes.positionDot}
        />
      ) : (
        <ViewMarker position={pin} zIndex={zIndexes.positionDot} appearanceKey={color}>
          <PositionDot tone={pin.tone} colors={colors} />
        </ViewMarker>
      )}
    </>
  );
});
