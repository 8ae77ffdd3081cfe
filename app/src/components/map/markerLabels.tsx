import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { OverlayColors } from './overlayStyle';
import { radii, spacing } from '../../styles/layout';
import { AppText } from '../AppText';

export const POINT_LABEL_HEIGHT = 56;

/** Larger labels would hide the map. Every screen also shows their content as scalable text. */
const MAX_LABEL_FONT_SCALE = 1.3;

interface LabelProps {
  text: string;
  colors: OverlayColors;
}

export function ZoneLabel({ text, colors }: LabelProps): ReactElement {
  return (
    <View style={[styles.zoneLabel, { backgroundColor: colors.zoneStroke }]}>
      <AppText
        variant="chip"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={{ color: colors.zoneLabelText }}
      >
        {text}
      </AppText>
    </View>
  );
}

/** Floats above the selected point, which belongs at the midpoint of this view's bottom edge. */
export function PointLabel({ text, colors }: LabelProps): ReactElement {
  return (
    <View style={styles.pointLabelContainer}>
      <View style={[styles.pointLabel, { backgroundColor: colors.selection }]}>
        <AppText
          variant="secondaryBold"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          style={{ color: colors.selectionText }}
        >
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  zoneLabel: { maxWidth: 160, paddingVertical: 3, paddingHorizontal: 9, borderRadius: radii.pill },
  pointLabelContainer: {
    height: POINT_LABEL_HEIGHT,
    justifyContent: 'flex-end',
    paddingBottom: spacing.lg,
  },
  pointLabel: { paddingVertical: 5, paddingHorizontal: spacing.md, borderRadius: 10 },
});
