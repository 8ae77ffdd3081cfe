import { capitalizeFirstLetter, HISTORY_RETENTION_DAYS } from '@nearwell/shared';
import dayjs from 'dayjs';
import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DayButton, WeekdayName } from './DayButton';
import type { DaySelection } from './DayButton';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { getMonthStart, getOldestDay, listMonthWeeks } from '../../domain/history/days';
import { getLocale } from '../../localization/i18n';
import { sizes, spacing } from '../../styles/layout';

/** expo-localization numbers the weekdays from 1, which is Sunday. */
const MONDAY = 2;

interface CalendarSheetProps extends DaySelection {
  onClose: () => void;
}

export function CalendarSheet({ onClose, ...selection }: CalendarSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('history.calendar.title')} onClose={onClose}>
      <MonthCalendar {...selection} />
      <AppText variant="secondary" color="textSecondary" isCentered>
        {t('history.calendar.message', { dayCount: HISTORY_RETENTION_DAYS })}
      </AppText>
    </Sheet>
  );
}

function MonthCalendar(selection: DaySelection): ReactElement {
  const { t } = useTranslation();
  const { today, selectedDay } = selection;
  const [monthStart, setMonthStart] = useState(getMonthStart(selectedDay));
  const weeks = listMonthWeeks(monthStart, (getCalendars()[0].firstWeekday ?? MONDAY) - 1);

  return (
    <View style={styles.calendar}>
      <View style={styles.header}>
        <View style={styles.arrow}>
          {monthStart > getOldestDay(today) && (
            <IconButton
              icon="chevron-left"
              color="primary"
              label={t('history.calendar.previousMonth')}
              onPress={() => setMonthStart(getMonthStart(monthStart, -1))}
            />
          )}
        </View>
        <AppText role="heading" aria-live="polite" variant="label" isCentered style={styles.column}>
          {capitalizeFirstLetter(dayjs(monthStart).locale(getLocale()).format('MMMM YYYY'))}
        </AppText>
        <View style={styles.arrow}>
          {monthStart < getMonthStart(today) && (
            <IconButton
              icon="chevron-right"
              color="primary"
              label={t('history.calendar.nextMonth')}
              onPress={() => setMonthStart(getMonthStart(monthStart, 1))}
            />
          )}
        </View>
      </View>

      <View aria-hidden style={styles.weekdays}>
        {weeks[0]?.map((day) => (
          <View key={day} style={styles.column}>
            <WeekdayName day={day} />
          </View>
        ))}
      </View>
      <View role="radiogroup">
        {weeks.map((week) => (
          <View key={week[0]} style={styles.week}>
            {week.map((day) =>
              getMonthStart(day) === monthStart ? (
                <DayButton key={day} day={day} {...selection} />
              ) : (
                <View key={day} style={styles.column} />
              ),
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { marginHorizontal: -spacing.lg },
  header: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  arrow: { width: sizes.touchTarget },
  weekdays: { flexDirection: 'row', paddingVertical: spacing.xs },
  // An empty week keeps its height, so that the arrows stay in place from month to month.
  week: { minHeight: sizes.touchTarget, flexDirection: 'row' },
  column: { flex: 1 },
});
