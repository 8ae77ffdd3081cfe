import { FALL_CANCEL_WINDOW_MS, SECOND_MS } from '@nearwell/shared';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CountdownCircleTimer } from 'react-native-countdown-circle-timer';
import { useReducedMotion } from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import { useServerNow } from '../../hooks/useNow';
import { spacing } from '../../styles/layout';

const TICK_MS = 200;

interface FallCountdownProps {
  deadlineAt: string;
  size: number;
}

export function FallCountdown({ deadlineAt, size }: FallCountdownProps): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const untilDeadlineMs = Date.parse(deadlineAt) - useServerNow(TICK_MS);
  const remainingSeconds =
    Math.min(Math.max(0, untilDeadlineMs), FALL_CANCEL_WINDOW_MS) / SECOND_MS;
  const [initialRemainingSeconds] = useState(remainingSeconds);
  const displayedSeconds = Math.ceil(remainingSeconds);
  const unit = t('alertDetail.seconds', { count: displayedSeconds });

  return (
    <View
      accessible
      role="timer"
      aria-label={`${displayedSeconds} ${unit}`}
      style={styles.countdown}
    >
      <CountdownCircleTimer
        isPlaying
        duration={FALL_CANCEL_WINDOW_MS / SECOND_MS}
        initialRemainingTime={initialRemainingSeconds}
        updateInterval={isMotionReduced ? 1 : 0}
        rotation="counterclockwise"
        colors="#FFFFFF"
        trailColor="#FFFFFF45"
        size={size}
        strokeWidth={size / 15}
      >
        {() => (
          <>
            <AppText
              variant="display"
              color="onEmergency"
              allowFontScaling={false}
              style={{ fontSize: size * 0.38, lineHeight: size * 0.4 }}
            >
              {displayedSeconds}
            </AppText>
            <AppText variant="chip" color="onEmergency" allowFontScaling={false}>
              {unit}
            </AppText>
          </>
        )}
      </CountdownCircleTimer>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { alignSelf: 'center', marginBottom: spacing.md },
});
