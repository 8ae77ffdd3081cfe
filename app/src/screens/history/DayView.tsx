import { useCallback, useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DaySheet } from './DaySheet';
import { DaySummary } from './DaySummary';
import { MomentSlider } from './MomentSlider';
import { RouteMap } from './RouteMap';
import { useSheetHeight } from './useSheetHeight';
import { buildDayHistory, findOngoingPeriod } from '../../domain/history/dayHistory';
import type { Day } from '../../domain/history/days';
import { findMiddleIndex, findNearestIndex, listMoments } from '../../domain/history/moments';
import type { Period } from '../../domain/history/periods';
import { buildRoute } from '../../domain/history/route';
import type { DayTrack } from '../../domain/history/track';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import { useServerNow } from '../../hooks/useNow';
import type { MapCamera } from '../../services/map';

interface DayViewProps {
  /** Has at least one point. */
  track: DayTrack;
  day: Day;
  dayName: string;
  /** Whether polling keeps `track` up to date. */
  isLive: boolean;
  /** The clock time up to which the day is known, unless all of it is. */
  cutoffTime: string | undefined;
}

/** One day on the map and in words, with one selection across the map, the slider and the list. */
export function DayView({ track, day, dayName, isLive, cutoffTime }: DayViewProps): ReactElement {
  const { timeZone } = useCurrentDevice();
  const nowMs = useServerNow();
  const history = useMemo(() => buildDayHistory(track, day, timeZone), [track, day, timeZone]);
  const { periods } = history;
  const route = useMemo(() => buildRoute(periods), [periods]);
  const moments = useMemo(() => listMoments(periods), [periods]);

  const [selectedIndex, setSelectedIndex] = useState(-1);
  const [frozenCamera, setFrozenCamera] = useState<MapCamera | null>(null);
  // Without a route the map would be empty, so the latest position starts out selected.
  const shownIndex =
    route || moments[selectedIndex]
      ? selectedIndex
      : moments.findLastIndex(({ period }) => period.kind === 'stay');
  const moment = moments[shownIndex];
  const selectPeriod = useCallback(
    (period: Period) => {
      setSelectedIndex(findMiddleIndex(moments, period));
      setFrozenCamera(null);
    },
    [moments],
  );

  const { sheetHeight, onViewLayout, setContentHeight } = useSheetHeight();

  return (
    <View onLayout={onViewLayout} style={styles.view}>
      <RouteMap
        route={route}
        moment={moment}
        sheetHeight={sheetHeight}
        frozenCamera={frozenCamera}
        onFrozenCameraChange={setFrozenCamera}
        onPress={(point) => setSelectedIndex(findNearestIndex(moments, point))}
      />
      <DaySheet
        history={history}
        ongoingPeriod={isLive ? findOngoingPeriod(periods, track, nowMs) : undefined}
        selectedPeriod={moment?.period}
        collapsedHeight={sheetHeight}
        onContentHeightChange={setContentHeight}
        onSelect={selectPeriod}
      >
        <DaySummary
          title={dayName}
          periods={periods}
          cutoffTime={isLive ? undefined : cutoffTime}
        />
        <MomentSlider
          moments={moments}
          selectedIndex={shownIndex}
          timeZone={timeZone}
          onSelect={setSelectedIndex}
        />
      </DaySheet>
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
});
