import { SECOND_MS } from '@nearwell/shared';
import type { Zone } from '@nearwell/shared';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatPeriodTimes, getAccuracyNote, getPeriodTitle } from './periodTexts';
import type { OpenEnd } from './periodTexts';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { getDurationMs } from '../../domain/history/periods';
import type { Period } from '../../domain/history/periods';
import { isApproximate } from '../../domain/history/track';
import type { Tone } from '../../styles/colors';
import { spacing } from '../../styles/layout';
import { useColors } from '../../styles/useColors';

/** A trip with a higher average speed was not made on foot. */
const MIN_VEHICLE_SPEED_MPS = 2.5;

interface PeriodRowProps {
  period: Period;
  openEnd: OpenEnd | undefined;
  zones: readonly Zone[] | undefined;
  timeZone: string;
  isSelected: boolean;
  onPress: (period: Period) => void;
}

export const PeriodRow = memo(function PeriodRow({
  period,
  openEnd,
  zones = [],
  timeZone,
  isSelected,
  onPress,
}: PeriodRowProps) {
  const colors = useColors();
  const times = formatPeriodTimes(period, timeZone, openEnd);
  const accuracyNote = getAccuracyNote(period, zones);
  return (
    <View
      style={[
        styles.row,
        isSelected && { backgroundColor: colors.background, borderLeftColor: colors.primary },
      ]}
    >
      <ListRow
        leading={<IconTile {...getAppearance(period)} />}
        title={getPeriodTitle(period, zones)}
        details={accuracyNote ? [times, accuracyNote] : [times]}
        trailing={false}
        onPress={() => onPress(period)}
      />
    </View>
  );
});

function getAppearance(period: Period): { icon: IconName; tone: Tone } {
  switch (period.kind) {
    case 'stay':
      return isApproximate(period.position)
        ? { icon: 'gps-not-fixed', tone: 'warning' }
        : { icon: 'place', tone: 'primary' };
    case 'trip': {
      const speedMps = period.distanceM / (getDurationMs(period) / SECOND_MS);
      return {
        icon: speedMps < MIN_VEHICLE_SPEED_MPS ? 'directions-walk' : 'commute',
        tone: 'neutral',
      };
    }
    case 'gap':
      return { icon: 'sensors-off', tone: 'warning' };
  }
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.xs, borderLeftWidth: spacing.xs, borderLeftColor: 'transparent' },
});
