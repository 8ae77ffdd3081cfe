import { SECOND_MS } from '@nearwell/shared';
import type { Alert } from '@nearwell/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FallCountdown } from './FallCountdown';
import { AppText } from '../../components/AppText';
import { useIsSmallScreen } from '../../hooks/useIsSmallScreen';
import { useServerNow } from '../../hooks/useNow';
import { getEmergencyHeadline } from '../../localization/alertTexts';
import { formatShortDateTime } from '../../localization/formatTime';
import { spacing } from '../../styles/layout';

/** A fall that is still pending this long after its deadline could not be reloaded. */
const FALL_OUTCOME_TIMEOUT_MS = 4 * SECOND_MS;

export function OpenEmergencyHeadline({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation();
  const isSmallScreen = useIsSmallScreen();
  const time = formatShortDateTime(alert.occurredAt, useServerNow());
  const pressCount = 1 + alert.events.filter((event) => event.type === 'repeated').length;

  return (
    <View style={[styles.headline, !isSmallScreen && styles.spacious]}>
      <AppText role="heading" variant={isSmallScreen ? 'heading' : 'display'} color="onEmergency">
        {getEmergencyHeadline(alert)}
      </AppText>
      <AppText variant="label" color="onEmergency">
        {t('alertDetail.unacknowledged', { time })}
      </AppText>
      {pressCount > 1 && (
        <AppText variant="label" color="onEmergency">
          {t('alertDetail.pressCount', { count: pressCount })}
        </AppText>
      )}
    </View>
  );
}

export function PendingFallHeadline({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation();
  const isSmallScreen = useIsSmallScreen();
  const deadlineAt = alert.fallDeadlineAt ?? alert.createdAt;
  const isOverdue = useServerNow(SECOND_MS) - Date.parse(deadlineAt) > FALL_OUTCOME_TIMEOUT_MS;

  return (
    <View style={styles.headline}>
      {!isOverdue && <FallCountdown deadlineAt={deadlineAt} size={isSmallScreen ? 112 : 160} />}
      <AppText
        role="heading"
        variant={isSmallScreen ? 'subheading' : 'title'}
        color="onEmergency"
        isCentered
      >
        {getEmergencyHeadline(alert)}
      </AppText>
      <AppText variant={isSmallScreen ? 'secondary' : 'body'} color="onEmergency" isCentered>
        {t(isOverdue ? 'alertDetail.fallUnconfirmed' : 'alertDetail.pendingFall')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: 6 },
  spacious: { paddingTop: spacing.page },
});
