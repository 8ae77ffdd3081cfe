import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { showErrorToast } from '../../components/toast';
import { useServices } from '../../services/appServices';

/** Leads to the Android setting that lets an emergency push sound during Do Not Disturb. */
export function DoNotDisturbRow(): ReactElement {
  const { t } = useTranslation();
  const { pushGateway } = useServices();
  return (
    <ListRow
      leading={<IconTile icon="do-not-disturb-on" tone="warning" />}
      title={t('account.doNotDisturb.title')}
      details={[t('account.doNotDisturb.hint')]}
      onPress={() => void pushGateway.openEmergencyChannelSettings().catch(showErrorToast)}
    />
  );
}
