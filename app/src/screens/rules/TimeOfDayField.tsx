import { DAY_MIN, getMinuteOfDay } from '@nearwell/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TIME_STEP_MIN, toTimeOfDay } from './activeHours';
import { AppSlider } from '../../components/AppSlider';
import { IconButton } from '../../components/IconButton';
import { SliderHeading } from '../../components/SliderHeading';
import { formatTimeOfDay } from '../../localization/formatTime';
import { spacing } from '../../styles/layout';

interface TimeOfDayFieldProps {
  label: string;
  /** "HH:mm". */
  value: string;
  onChange: (value: string) => void;
}

/** A slider across the day, between two buttons that move it by one step. */
export function TimeOfDayField({ label, value, onChange }: TimeOfDayFieldProps): ReactElement {
  const { t } = useTranslation();
  const valueText = formatTimeOfDay(value);
  const stepIndex = Math.floor(getMinuteOfDay(value) / TIME_STEP_MIN);

  function selectStep(index: number): void {
    onChange(toTimeOfDay(index * TIME_STEP_MIN));
  }

  return (
    <View style={styles.field}>
      <SliderHeading label={label} valueText={valueText} />
      <View style={styles.controls}>
        <IconButton
          icon="remove-circle-outline"
          color="primary"
          label={t('rules.activeHours.earlier', { label })}
          onPress={() => selectStep(stepIndex - 1)}
        />
        <View style={styles.slider}>
          <AppSlider
            label={label}
            valueText={valueText}
            value={stepIndex}
            maxValue={DAY_MIN / TIME_STEP_MIN - 1}
            onChange={selectStep}
          />
        </View>
        <IconButton
          icon="add-circle-outline"
          color="primary"
          label={t('rules.activeHours.later', { label })}
          onPress={() => selectStep(stepIndex + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
  // The margin aligns the icons, not their touch targets, with the heading.
  controls: { flexDirection: 'row', marginHorizontal: -spacing.md },
  slider: { flex: 1 },
});
