import type { Alert, AlertEvent } from '@nearwell/shared';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ALERT_TYPE_APPEARANCES } from '../../components/alertAppearance';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { getAlertSentence } from '../../localization/alertTexts';
import { formatList } from '../../localization/formatList';
import { formatShortDateTime } from '../../localization/formatTime';
import { tones } from '../../styles/colors';
import type { ColorName } from '../../styles/colors';
import { radii, spacing } from '../../styles/layout';
import { useColors } from '../../styles/useColors';

interface TimelineEntry extends AlertEvent {
  /** The number of consecutive reminders that this entry stands for. */
  count: number;
}

export function Timeline({ alert }: { alert: Alert }): ReactElement {
  const colors = useColors();
  const entries = mergeReminders(alert.events);

  return (
    <Section title={t('alertDetail.timeline.title')}>
      <Card style={styles.card}>
        {entries.map((entry, index) => (
          <View key={`${entry.type}:${index}`} accessible style={styles.entry}>
            <View style={styles.rail}>
              <View style={[styles.dot, { backgroundColor: colors[getDotColor(alert, entry)] }]} />
              {index < entries.length - 1 && (
                <View style={[styles.line, { backgroundColor: colors.border }]} />
              )}
            </View>
            <AppText style={styles.text}>{getEntryText(alert, entry)}</AppText>
            <AppText variant="secondary" color="textSecondary" style={styles.time}>
              {formatShortDateTime(entry.at, Date.parse(alert.occurredAt))}
            </AppText>
          </View>
        ))}
      </Card>
    </Section>
  );
}

function mergeReminders(events: AlertEvent[]): TimelineEntry[] {
  const entries: TimelineEntry[] = [];
  for (const event of events) {
    const continuesRun = event.type === 'reminded' && entries.at(-1)?.type === 'reminded';
    const previousCount = continuesRun ? (entries.pop()?.count ?? 0) : 0;
    entries.push({ ...event, count: previousCount + 1 });
  }
  return entries;
}

function getEntryText(alert: Alert, { type, names, count }: TimelineEntry): string {
  switch (type) {
    case 'raised':
      return getAlertSentence(alert);
    case 'sent':
      return t('alertDetail.timeline.sent', { names: formatList(names) });
    case 'reminded':
      return t('alertDetail.timeline.reminded', { count });
    case 'cancelled':
      return t('alerts.states.cancelled');
    case 'acknowledged':
      return names[0]
        ? t('alertDetail.acknowledgedBy', { name: names[0] })
        : t('alerts.states.acknowledged');
    default:
      return t(`alertDetail.timeline.${type}`);
  }
}

function getDotColor(alert: Alert, { type }: TimelineEntry): ColorName {
  if (type === 'raised' || type === 'repeated')
    return tones[ALERT_TYPE_APPEARANCES[alert.type].tone].foreground;
  return type === 'acknowledged' ? 'primary' : 'textSecondary';
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingTop: 14, paddingBottom: 2 },
  entry: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center', gap: spacing.xs, paddingTop: 6 },
  dot: { width: 12, height: 12, borderRadius: radii.pill },
  line: { flex: 1, width: 2, marginBottom: -2 },
  text: { flex: 1, paddingBottom: spacing.md },
  time: { maxWidth: '35%', paddingTop: 2, textAlign: 'right' },
});
