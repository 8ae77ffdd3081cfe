import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteZoneSheet } from './DeleteZoneSheet';
import { ZoneForm } from './ZoneForm';
import { EditorGate } from '../../components/EditorGate';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import type { ScreenProps } from '../../navigation/routes';
import { useDeleteZone, useZones } from '../../queries/zones';

export function ZoneEditorScreen({ route }: ScreenProps<'ZoneEditor'>): ReactElement {
  const { t } = useTranslation();
  const deviceId = useCurrentDevice().id;
  const zonesQuery = useZones(deviceId);
  const deletion = useDeleteZone(deviceId);
  const [isConfirming, setIsConfirming] = useState(false);
  const zones = zonesQuery.data ?? [];

  return (
    <EditorGate
      title={t('zones.editor.title')}
      query={zonesQuery}
      itemId={route.params.zoneId}
      deletion={deletion}
      missingTexts={{ title: t('zones.missing.title'), message: t('zones.missing.message') }}
    >
      {(zone) => (
        <>
          <ZoneForm
            zone={zone}
            zones={zones}
            suggestedName={route.params.suggestedName}
            onDelete={zone && (() => setIsConfirming(true))}
            isDeleted={deletion.isSuccess}
          />
          {zone && isConfirming && (
            <DeleteZoneSheet
              zone={zone}
              zones={zones}
              deletion={deletion}
              onClose={() => setIsConfirming(false)}
            />
          )}
        </>
      )}
    </EditorGate>
  );
}
