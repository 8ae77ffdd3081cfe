import { capitalizeFirstLetter } from '@nearwell/shared';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { isInHistory } from '../../domain/history/days';
import type { Day } from '../../domain/history/days';
import { getLocale } from '../../localization/i18n';
import { tones } from '../../styles/colors';
import type { ColorName, ColorPair } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/layout';
import { useColors } from '../../styles/useColors';

/** Seven columns must fit the narrowest phone. */
const MAX_FONT_SCALES = { weekday: 1.3, date: 1.7 };

export interface DaySelection {
  today: Day;
  selectedDay: Day;
  onSelect: (day: Day) => void;
}

interface DayButtonProps extends DaySelection {
  day: Day;
  hasWeekday?: boolean;
}

export function DayButton({
  day,
  today,
  selectedDay,
  onSelect,
  hasWeekday = false,
}: DayButtonProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const date = dayjs(day).locale(getLocale());
  const isSelected = day === selectedDay;
  const isDisabled = !isInHistory(day, today);
  const tone = getTone(isSelected, day === today);

  return (
    <Touchable
      role="radio"
      label={date.format(t('common.time.dayPattern'))}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect(day)}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View aria-hidden style={[styles.face, tone && { backgroundColor: colors[tone.background] }]}>
        {hasWeekday && <WeekdayName day={day} color={tone?.foreground} />}
        <AppText
          variant="label"
          color={tone?.foreground}
          maxFontSizeMultiplier={MAX_FONT_SCALES.date}
        >
          {date.date()}
        </AppText>
      </View>
    </Touchable>
  );
}

export function WeekdayName({
  day,
  color = 'textSecondary',
}: {
  day: Day;
  color?: ColorName;
}): ReactElement {
  const abbreviation = dayjs(day).locale(getLocale()).format('ddd').replace('.', '');
  return (
    <AppText
      variant="chip"
      color={color}
      isCentered
      maxFontSizeMultiplier={MAX_FONT_SCALES.weekday}
    >
      {capitalizeFirstLetter(abbreviation)}
    </AppText>
  );
}

function getTone(isSelected: boolean, isToday: boolean): ColorPair | undefined {
  if (isSelected) return tones.primarySolid;
  return isToday ? tones.primary : undefined;
}

const styles = StyleSheet.create({
  target: { flex: 1, minHeight: sizes.touchTarget },
  disabled: { opacity: 0.3 },
  face: {
    flexGrow: 1,
    margin: 2,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
  },
});
