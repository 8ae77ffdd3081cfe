import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatTotals } from './periodTexts';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import type { Period } from '../../domain/history/periods';
import { spacing } from '../../styles/layout';

interface DaySummaryProps {
  title: string;
  periods: readonly Period[];
  /** The clock time at which an outdated copy of the day ends. */
  cutoffTime: string | undefined;
}

export function DaySummary({ title, periods, cutoffTime }: DaySummaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.summary}>
      <View style={styles.headline}>
        <AppText role="heading" variant="subheading">
          {title}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {formatTotals(periods)}
        </AppText>
      </View>
      {cutoffTime !== undefined && (
        <Notice
          icon="update"
          tone="warning"
          title={t('history.incomplete', { time: cutoffTime })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch target of the sheet's handle extends under the title.
  summary: { gap: spacing.sm, paddingHorizontal: spacing.page, pointerEvents: 'none' },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
