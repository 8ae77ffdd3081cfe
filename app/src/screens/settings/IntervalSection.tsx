import { POSITION_INTERVALS_MIN } from '@nearwell/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SegmentedControl } from './SegmentedControl';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { showErrorToast } from '../../components/toast';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import { useUpdateDevice } from '../../queries/devices';
import { spacing } from '../../styles/layout';

export function IntervalSection(): ReactElement {
  const { t } = useTranslation();
  const { role, positionIntervalMin } = useCurrentDevice();
  return (
    <Section title={t('settings.interval.title')}>
      {role === 'owner' ? (
        <IntervalPicker />
      ) : (
        <Card>
          <ListRow
            leading={<IconTile icon="my-location" />}
            title={t('settings.interval.every', { count: positionIntervalMin })}
            details={[t('settings.readOnly')]}
          />
        </Card>
      )}
    </Section>
  );
}

function IntervalPicker(): ReactElement {
  const { t } = useTranslation();
  const device = useCurrentDevice();
  const update = useUpdateDevice(device.id);
  const pendingIntervalMin = update.isPending ? update.variables.positionIntervalMin : undefined;

  return (
    <Card style={styles.card}>
      <SegmentedControl
        label={t('settings.interval.title')}
        options={POSITION_INTERVALS_MIN.map((minutes) => ({
          value: minutes,
          label: t('settings.interval.option', { minutes }),
        }))}
        selectedValue={pendingIntervalMin ?? device.positionIntervalMin}
        onSelect={(positionIntervalMin) =>
          void update.mutateAsync({ positionIntervalMin }).catch(showErrorToast)
        }
      />
      <AppText variant="secondary" color="textSecondary">
        {t('settings.interval.hint')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: spacing.lg },
});
