import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CaregiverRow } from './CaregiverRow';
import { ManageCaregiverSheet } from './ManageCaregiverSheet';
import { RowGroup } from '../../components/Card';
import { Section } from '../../components/Section';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import type { Caregiver } from '../../queries/members';

export function CaregiverList({ caregivers }: { caregivers: Caregiver[] }): ReactElement {
  const { t } = useTranslation();
  const { role, wearerName } = useCurrentDevice();
  const [selectedCaregiver, setSelectedCaregiver] = useState<Caregiver | null>(null);
  const footnote = caregivers.every((caregiver) => caregiver.receivesPushes)
    ? t(`caregivers.hints.${role}`)
    : t('caregivers.hints.alertsOff');

  return (
    <Section title={t('caregivers.active', { name: wearerName })} footnote={footnote}>
      <RowGroup>
        {caregivers.map((caregiver) => (
          <CaregiverRow
            key={caregiver.id}
            caregiver={caregiver}
            onPress={
              role === 'owner' && caregiver.role === 'member'
                ? () => setSelectedCaregiver(caregiver)
                : undefined
            }
          />
        ))}
      </RowGroup>
      {selectedCaregiver && (
        <ManageCaregiverSheet
          caregiver={selectedCaregiver}
          onClose={() => setSelectedCaregiver(null)}
        />
      )}
    </Section>
  );
}
