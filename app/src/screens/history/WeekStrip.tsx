import { useEffect, useMemo, useRef } from 'react';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { DayButton } from './DayButton';
import type { DaySelection } from './DayButton';
import { DAYS_PER_WEEK, listHistoryWeeks } from '../../domain/history/days';
import type { Day } from '../../domain/history/days';
import { sizes, spacing } from '../../styles/layout';

/** Seven days, which a swipe replaces with the seven before or after them. */
export function WeekStrip(selection: DaySelection): ReactElement {
  const { today, selectedDay } = selection;
  const { width } = useWindowDimensions();
  const listRef = useRef<FlatList<Day[]>>(null);
  const weeks = useMemo(() => listHistoryWeeks(today), [today]);
  const selectedIndex = weeks.findIndex((week) => week.some((day) => day >= selectedDay));
  // On a narrow phone the days take most of the margin.
  const spareWidth = Math.max(spacing.sm, width - DAYS_PER_WEEK * sizes.touchTarget);
  const paddingHorizontal = Math.min(spacing.lg, spareWidth / 2);

  // The user may have swiped away from the week in which the calendar selects a day.
  useEffect(() => {
    listRef.current?.scrollToIndex({ index: selectedIndex, animated: false });
  }, [selectedDay, selectedIndex, width]);

  return (
    <FlatList
      // After a long jump the list can stay blank, so it mounts again at the selected week.
      key={selectedIndex}
      ref={listRef}
      horizontal
      pagingEnabled
      data={weeks}
      renderItem={({ item: week }) => (
        <View role="radiogroup" style={[styles.week, { width, paddingHorizontal }]}>
          {week.map((day) => (
            <DayButton key={day} hasWeekday day={day} {...selection} />
          ))}
        </View>
      )}
      getItemLayout={(_weeks, index) => ({ index, length: width, offset: index * width })}
      initialScrollIndex={selectedIndex}
      initialNumToRender={1}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  week: { flexDirection: 'row', paddingBottom: spacing.sm },
});
