import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Touchable } from './Touchable';
import type { ColorName } from '../styles/colors';
import { radii, shadows, sizes } from '../styles/layout';
import { useColors } from '../styles/useColors';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Gives the button its own surface, for use over a map. */
  isFloating?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isFloating = false,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      style={[
        styles.button,
        isFloating && [
          styles.floating,
          { backgroundColor: colors.surface, borderColor: colors.border },
        ],
      ]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  floating: { ...shadows.floating, borderWidth: StyleSheet.hairlineWidth },
});
