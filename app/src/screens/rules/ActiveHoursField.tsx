import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { crossesMidnight } from './activeHours';
import type { ActiveHours } from './activeHours';
import { TimeOfDayField } from './TimeOfDayField';
import { RowGroup } from '../../components/Card';
import { Section } from '../../components/Section';
import { ToggleRow } from '../../components/ToggleRow';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import { getPhoneTimeZone } from '../../localization/formatTime';
import { formatTimeZoneName } from '../../localization/formatTimeZoneName';
import { spacing } from '../../styles/layout';

export const DAYTIME_HOURS: ActiveHours = { activeFrom: '08:00', activeTo: '21:00' };

interface ActiveHoursFieldProps {
  /** Null means day and night. */
  hours: ActiveHours | null;
  onChange: (hours: ActiveHours | null) => void;
}

export function ActiveHoursField({ hours, onChange }: ActiveHoursFieldProps): ReactElement {
  const { t } = useTranslation();
  const { wearerName: name, timeZone } = useCurrentDevice();
  const timeZoneNote =
    timeZone === getPhoneTimeZone()
      ? undefined
      : t('rules.activeHours.timeZone', { name, timeZone: formatTimeZoneName(timeZone) });

  return (
    <Section
      title={t('rules.activeHours.title')}
      footnote={hours ? timeZoneNote : t('rules.activeHours.allDay')}
    >
      <RowGroup>
        <View style={styles.toggle}>
          <ToggleRow
            title={t('rules.activeHours.toggle')}
            value={hours !== null}
            onChange={(isLimited) => onChange(isLimited ? DAYTIME_HOURS : null)}
          />
        </View>
        {hours && (
          <TimeOfDayField
            label={t('rules.activeHours.from')}
            value={hours.activeFrom}
            onChange={(activeFrom) => onChange({ ...hours, activeFrom })}
          />
        )}
        {hours && (
          <TimeOfDayField
            label={t(
              crossesMidnight(hours) ? 'rules.activeHours.toNextDay' : 'rules.activeHours.to',
            )}
            value={hours.activeTo}
            onChange={(activeTo) => onChange({ ...hours, activeTo })}
          />
        )}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  toggle: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
