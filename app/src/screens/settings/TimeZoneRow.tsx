import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TimeZoneOption } from './timeZoneOptions';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Touchable } from '../../components/Touchable';
import { findSupportedTimeZone } from '../../domain/timeZones';
import { formatTime, getPhoneTimeZone } from '../../localization/formatTime';

const MAX_CITY_COUNT = 2;

interface TimeZoneRowProps {
  option: TimeZoneOption;
  isSelected: boolean;
  nowMs: number;
  onSelect: (ianaName: string) => void;
}

export function TimeZoneRow({
  option,
  isSelected,
  nowMs,
  onSelect,
}: TimeZoneRowProps): ReactElement | null {
  const { t } = useTranslation();
  // Checking a name takes milliseconds on Hermes, so only the rendered rows are checked.
  const ianaName = useMemo(() => findSupportedTimeZone(option.ianaNames), [option]);
  if (!ianaName) return null;

  const localTime = formatTime(nowMs, ianaName);
  const details = [
    option.cities.slice(0, MAX_CITY_COUNT).join(', '),
    option.ianaNames.includes(getPhoneTimeZone()) ? t('settings.timeZone.phoneZone') : '',
  ].filter(Boolean);

  return (
    <Touchable
      role="radio"
      label={[option.title, ...details, localTime].join(', ')}
      aria-checked={isSelected}
      onPress={() => onSelect(ianaName)}
    >
      <ListRow
        isLeadingEssential
        leading={
          isSelected ? (
            <Icon name="check-circle" color="primary" />
          ) : (
            <Icon name="radio-button-unchecked" color="controlBorder" />
          )
        }
        title={option.title}
        details={details}
        trailing={
          <AppText variant="secondaryBold" color="textSecondary">
            {localTime}
          </AppText>
        }
      />
    </Touchable>
  );
}
