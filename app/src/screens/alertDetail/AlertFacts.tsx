import { isEmergencyType, MINUTE_MS } from '@nearwell/shared';
import type { Alert } from '@nearwell/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PositionCard } from './PositionCard';
import { Timeline } from './Timeline';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import { formatElapsed } from '../../localization/formatTime';
import { isActiveEmergency } from '../../queries/alerts';
import { spacing } from '../../styles/layout';

const LATE_DELIVERY_MS = 2 * MINUTE_MS;

/** The cards of Alert detail, for a parent that spaces its children. */
export function AlertFacts({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation();
  const { emergencyNotes, sosContactNames } = useCurrentDevice();
  const hasNotes = isEmergencyType(alert.type) && emergencyNotes !== '';
  const delayMs = Date.parse(alert.createdAt) - Date.parse(alert.occurredAt);

  return (
    <>
      <PositionCard alert={alert} isCompact={hasNotes || alert.state === 'pending'} />
      {delayMs > LATE_DELIVERY_MS && (
        <Notice
          icon="history"
          tone="warning"
          title={t('alertDetail.late.title', { elapsed: formatElapsed(delayMs) })}
          message={t('alertDetail.late.message')}
        />
      )}
      {hasNotes && (
        <Card style={styles.notesCard}>
          <IconTile icon="medical-information" tone="danger" />
          <View style={styles.notes}>
            <AppText variant="label">{t('alertDetail.notes')}</AppText>
            <AppText selectable>{emergencyNotes}</AppText>
          </View>
        </Card>
      )}
      {isActiveEmergency(alert) && (
        <Card>
          <ListRow
            leading={<IconTile icon="phone-forwarded" tone="danger" />}
            title={t('alertDetail.callOrder', { count: sosContactNames.length })}
            details={[sosContactNames.join(t('alertDetail.callOrderSeparator'))]}
          />
        </Card>
      )}
      <Timeline alert={alert} />
    </>
  );
}

const styles = StyleSheet.create({
  notesCard: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  notes: { flex: 1 },
});
