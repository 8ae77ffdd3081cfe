import { formatDistance, ZONE_RADIUS_RANGE_M } from '@nearwell/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findNearestStepIndex, RADIUS_STEPS_M } from './radiusSteps';
import { AppSlider } from '../../components/AppSlider';
import { AppText } from '../../components/AppText';
import { SliderHeading } from '../../components/SliderHeading';
import { getLocale } from '../../localization/i18n';
import { spacing } from '../../styles/layout';

interface RadiusFieldProps {
  radiusM: number;
  onChange: (radiusM: number) => void;
}

export function RadiusField({ radiusM, onChange }: RadiusFieldProps): ReactElement {
  const { t } = useTranslation();
  const label = t('zones.editor.radius');
  const valueText = formatDistance(radiusM, getLocale());
  return (
    <View style={styles.field}>
      <SliderHeading label={label} valueText={valueText} />
      <AppSlider
        label={label}
        valueText={valueText}
        value={findNearestStepIndex(radiusM)}
        maxValue={RADIUS_STEPS_M.length - 1}
        onChange={(stepIndex) => onChange(RADIUS_STEPS_M[stepIndex] ?? radiusM)}
      />
      <View aria-hidden style={styles.limits}>
        {[ZONE_RADIUS_RANGE_M.min, ZONE_RADIUS_RANGE_M.max].map((limitM) => (
          <AppText key={limitM} variant="secondary" color="textSecondary">
            {formatDistance(limitM, getLocale())}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingTop: 14, paddingBottom: spacing.xs },
  limits: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -spacing.sm,
    pointerEvents: 'none',
  },
});
