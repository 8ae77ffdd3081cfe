import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatMoment } from './periodTexts';
import { AppSlider } from '../../components/AppSlider';
import { AppText } from '../../components/AppText';
import type { Moment } from '../../domain/history/moments';
import { spacing } from '../../styles/layout';

interface MomentSliderProps {
  moments: readonly Moment[];
  /** -1 while nothing is selected. */
  selectedIndex: number;
  timeZone: string;
  onSelect: (index: number) => void;
}

export function MomentSlider({
  moments,
  selectedIndex,
  timeZone,
  onSelect,
}: MomentSliderProps): ReactElement | null {
  const { t } = useTranslation();
  if (moments.length < 2) return null;

  const lastIndex = moments.length - 1;
  const moment = moments[selectedIndex];
  const caption = moment ? formatMoment(moment, timeZone) : t('history.sliderHint');
  return (
    <View style={styles.container}>
      <AppSlider
        label={t('history.sliderLabel')}
        valueText={caption}
        value={moment ? selectedIndex : lastIndex}
        maxValue={lastIndex}
        onChange={onSelect}
      />
      <AppText
        aria-hidden
        variant={moment ? 'secondaryBold' : 'secondary'}
        color={moment ? 'text' : 'textSecondary'}
        isCentered
        style={styles.caption}
      >
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.page },
  // It overlaps the empty edge of the slider's touch target.
  caption: { marginTop: -spacing.sm, pointerEvents: 'none' },
});
