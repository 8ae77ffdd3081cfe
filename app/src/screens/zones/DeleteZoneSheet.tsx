import type { Zone } from '@nearwell/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AffectedRules } from './AffectedRules';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import type { Mutation } from '../../queries/queryClient';
import { useRules } from '../../queries/rules';

interface DeleteZoneSheetProps {
  zone: Zone;
  zones: readonly Zone[];
  deletion: Mutation<void, string>;
  onClose: () => void;
}

export function DeleteZoneSheet({
  zone,
  zones,
  deletion,
  onClose,
}: DeleteZoneSheetProps): ReactElement {
  const { t } = useTranslation();
  const { wearerName } = useCurrentDevice();
  const affectedRules = useRules(zone.deviceId)
    .data?.filter((rule) => rule.type === 'out_of_zone')
    .filter((rule) => rule.zoneIds.includes(zone.id));

  return (
    <ConfirmSheet
      title={t('zones.deletion.title', { name: zone.name })}
      message={t('zones.deletion.message')}
      confirmLabel={t('zones.deletion.confirm')}
      mutation={deletion}
      onConfirm={() => deletion.mutate(zone.id)}
      onClose={onClose}
    >
      {affectedRules ? (
        <AffectedRules rules={affectedRules} zones={zones} wearerName={wearerName} />
      ) : (
        <Notice icon="timer" tone="warning" title={t('zones.deletion.rulesUnknown')} />
      )}
    </ConfirmSheet>
  );
}
