import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { avatarColors } from '../styles/colors';
import { radii } from '../styles/layout';
import { fontFamilies } from '../styles/typography';
import { useColors } from '../styles/useColors';

export interface AvatarProps {
  name: string;
  size?: number;
  /** A data: or file: URI, never a remote one. */
  localPhotoUri?: string;
  isMuted?: boolean;
}

/** Decorative: the name always appears next to it, or in the label of its control. */
export function Avatar({
  name,
  size = 44,
  localPhotoUri,
  isMuted = false,
}: AvatarProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = isMuted
    ? { background: colors.surfaceMuted, foreground: colors.textSecondary }
    : getAvatarColors(name);
  const [initial = ''] = name;

  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: background }]}
    >
      {localPhotoUri ? (
        <Image
          source={{ uri: localPhotoUri }}
          style={[StyleSheet.absoluteFill, isMuted && styles.mutedPhoto]}
        />
      ) : (
        <Text
          allowFontScaling={false}
          style={[styles.initial, { fontSize: size * 0.4, color: foreground }]}
        >
          {initial.toUpperCase()}
        </Text>
      )}
    </View>
  );
}

/** The same name always gets the same colors. */
function getAvatarColors(name: string): (typeof avatarColors)[number] {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarColors[checksum % avatarColors.length] ?? avatarColors[0];
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
  initial: { fontFamily: fontFamilies.extraBold },
  mutedPhoto: { opacity: 0.5 },
});
