import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { dotSizes, MARKER_OUTLINE_COLOR } from './overlayStyle';
import type { OverlayColors } from './overlayStyle';
import type { MapPin } from '../../services/map';
import { radii } from '../../styles/layout';
import { Avatar } from '../Avatar';

/** Includes a margin for the shadow, because a native marker is clipped to its own bounds. */
export const AVATAR_BUBBLE_HEIGHT = 86;

interface AvatarBubbleProps {
  pin: MapPin;
  colors: OverlayColors;
}

/** Points at the position dot, which belongs at the midpoint of this view's bottom edge. */
export function AvatarBubble({ pin, colors }: AvatarBubbleProps): ReactElement {
  const color = colors.pin[pin.tone];
  return (
    <View style={styles.container}>
      <View style={[styles.pointer, { backgroundColor: color }]} />
      <View style={[styles.ring, { borderColor: color }]}>
        <Avatar
          name={pin.wearerName}
          size={46}
          localPhotoUri={pin.localPhotoUri}
          isMuted={pin.tone === 'stale'}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: 78, height: AVATAR_BUBBLE_HEIGHT, alignItems: 'center', paddingTop: 9 },
  ring: {
    padding: 2.5,
    borderWidth: 3.5,
    borderRadius: radii.pill,
    backgroundColor: MARKER_OUTLINE_COLOR,
    boxShadow: '0 3px 8px rgba(10, 20, 22, 0.22)',
  },
  pointer: {
    position: 'absolute',
    bottom: dotSizes.diameter / 2 + 3,
    width: 16,
    height: 16,
    borderRadius: 2,
    transform: [{ scaleX: 0.8 }, { rotate: '45deg' }],
  },
});
