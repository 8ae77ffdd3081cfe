import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { WearerAvatar } from '../../components/WearerAvatar';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import { formatTimeZoneName } from '../../localization/formatTimeZoneName';
import { useAppNavigation } from '../../navigation/routes';

export function WearerSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const device = useCurrentDevice();
  const isOwner = device.role === 'owner';
  const openProfile = isOwner ? () => navigation.navigate('WearerProfile') : undefined;

  return (
    <Section
      title={t('settings.wearer.section')}
      footnote={isOwner ? undefined : t('settings.readOnly')}
    >
      <RowGroup>
        <ListRow
          leading={<WearerAvatar device={device} />}
          title={device.wearerName}
          details={isOwner ? [t('settings.wearer.nameAndPhoto')] : []}
          onPress={openProfile}
        />
        <ListRow
          leading={<IconTile icon="medical-information" />}
          title={t('settings.wearer.notes')}
          details={[device.emergencyNotes || t('settings.wearer.noNotes')]}
          onPress={openProfile}
        />
        <ListRow
          leading={<IconTile icon="public" />}
          title={t('settings.timeZone.title')}
          details={[formatTimeZoneName(device.timeZone)]}
          onPress={isOwner ? () => navigation.navigate('TimeZone') : undefined}
        />
      </RowGroup>
    </Section>
  );
}
