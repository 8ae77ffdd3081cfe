import { FIX_STALE_AFTER_MS } from '@nearwell/shared';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CalendarSheet } from './CalendarSheet';
import { DayView } from './DayView';
import { EmptyDay } from './EmptyDay';
import { WeekStrip } from './WeekStrip';
import { AppText } from '../../components/AppText';
import { DeviceHeader } from '../../components/DeviceHeader';
import { IconButton } from '../../components/IconButton';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { StatusBanners } from '../../components/StatusBanners';
import { isTrackComplete } from '../../domain/history/dayHistory';
import { getDayInTimeZone, isInHistory } from '../../domain/history/days';
import type { Day } from '../../domain/history/days';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import { useServerNow } from '../../hooks/useNow';
import { formatDay, formatTime, getPhoneTimeZone } from '../../localization/formatTime';
import { formatTimeZoneName } from '../../localization/formatTimeZoneName';
import { useDayTrack } from '../../queries/fixes';
import { useConnectionStore } from '../../stores/connectionStore';
import { spacing } from '../../styles/layout';
import { useColors } from '../../styles/useColors';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const device = useCurrentDevice();
  const { timeZone } = device;
  const nowMs = useServerNow();
  const today = getDayInTimeZone(nowMs, timeZone);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  // Null follows `today` across midnight.
  const [pastDay, setPastDay] = useState<Day | null>(null);
  const day = pastDay && isInHistory(pastDay, today) ? pastDay : today;
  const dayName = formatDay(day, today);

  const trackQuery = useDayTrack(device, day);
  const track = trackQuery.data;
  const isOnline = useConnectionStore(({ status }) => status === 'online');
  const isRecent = track !== undefined && nowMs - track.loadedAtMs <= FIX_STALE_AFTER_MS;
  const isLive = day === today && isRecent && isOnline && !trackQuery.error;
  const cutoffTime =
    track && !isTrackComplete(track, day, timeZone)
      ? formatTime(track.loadedAtMs, timeZone)
      : undefined;

  function selectDay(newDay: Day): void {
    setPastDay(newDay === today ? null : newDay);
    setIsCalendarOpen(false);
  }

  return (
    <Screen background="surface">
      <DeviceHeader
        title={t('history.title')}
        trailing={
          <IconButton
            icon="calendar-month"
            color="primary"
            label={t('history.calendar.title')}
            onPress={() => setIsCalendarOpen(true)}
          />
        }
      />
      <WeekStrip today={today} selectedDay={day} onSelect={selectDay} />
      {timeZone !== getPhoneTimeZone() && (
        <AppText variant="secondary" color="textSecondary" isCentered style={styles.timeZone}>
          {t('history.timeZoneNote', { timeZone: formatTimeZoneName(timeZone) })}
        </AppText>
      )}
      <StatusBanners dataUpdatedAt={trackQuery.dataUpdatedAt} />

      <View
        style={[styles.body, { backgroundColor: colors.background, borderColor: colors.border }]}
      >
        {!track && (
          <View style={styles.fallback}>
            <QueryFallback query={trackQuery} />
          </View>
        )}
        {track?.points.length === 0 && <EmptyDay dayName={dayName} cutoffTime={cutoffTime} />}
        {track && track.points.length > 0 && (
          <DayView
            key={day}
            track={track}
            day={day}
            dayName={dayName}
            isLive={isLive}
            cutoffTime={cutoffTime}
          />
        )}
      </View>

      {isCalendarOpen && (
        <CalendarSheet
          today={today}
          selectedDay={day}
          onSelect={selectDay}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  timeZone: { paddingHorizontal: spacing.page, paddingBottom: spacing.sm },
  body: { flex: 1, borderTopWidth: 1 },
  fallback: { flex: 1, paddingTop: spacing.md },
});
