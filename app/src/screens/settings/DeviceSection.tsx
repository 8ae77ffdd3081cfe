import { formatPhone } from '@nearwell/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { LeaveDeviceButton } from '../../components/LeaveDeviceButton';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import { useAppNavigation } from '../../navigation/routes';

export function DeviceSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { imei, simNumber, role } = useCurrentDevice();
  return (
    <>
      <Section title={t('settings.device.section')}>
        <RowGroup>
          <ListRow
            leading={<IconTile icon="tag" tone="neutral" />}
            title={t('settings.device.imei')}
            details={[imei]}
          />
          <ListRow
            leading={<IconTile icon="sim-card" tone="neutral" />}
            title={t('settings.device.simNumber')}
            details={[formatPhone(simNumber)]}
          />
        </RowGroup>
      </Section>
      {role === 'owner' ? (
        <Button
          variant="dangerOutline"
          icon="link-off"
          label={t('settings.unpair.title')}
          onPress={() => navigation.navigate('Unpair')}
        />
      ) : (
        <LeaveDeviceButton />
      )}
    </>
  );
}
