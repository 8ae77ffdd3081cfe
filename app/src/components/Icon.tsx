import FontAwesome6 from '@expo/vector-icons/FontAwesome6';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';

import type { ColorName } from '../styles/colors';
import { useColors } from '../styles/useColors';

export type IconName = keyof typeof MaterialIcons.glyphMap | 'person-falling';

/** FontAwesome glyphs have no inner margin, so they look larger at the same size. */
const FONT_AWESOME_SCALE = 0.85;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text next to an icon carries its meaning. */
export function Icon({ name, size = 24, color = 'text' }: IconProps): ReactElement {
  const colors = useColors();
  return name === 'person-falling' ? (
    <FontAwesome6 aria-hidden name={name} size={size * FONT_AWESOME_SCALE} color={colors[color]} />
  ) : (
    <MaterialIcons aria-hidden name={name} size={size} color={colors[color]} />
  );
}
