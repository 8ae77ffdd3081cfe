import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AllowedNumbers } from './AllowedNumbers';
import { ConfigStatusNotice } from './ConfigStatusNotice';
import { hasPhone, upsertEntry } from './listEdits';
import { UnlistedCaregiverRow } from './UnlistedCaregiverRow';
import { AUTO_ANSWER_LIST } from '../../api/endpoints/phoneLists';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen, ScreenFooter } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Section } from '../../components/Section';
import { StatusBanners } from '../../components/StatusBanners';
import { showErrorToast } from '../../components/toast';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import type { ScreenProps } from '../../navigation/routes';
import { useMembers } from '../../queries/members';
import { useOptimisticPhoneList, usePhoneList } from '../../queries/phoneLists';

export function AutoAnswerScreen({ navigation }: ScreenProps<'AutoAnswer'>): ReactElement {
  const { t } = useTranslation();
  const device = useCurrentDevice();
  const numbersQuery = usePhoneList(device.id, AUTO_ANSWER_LIST);
  const [allowedNumbers, saveEdit] = useOptimisticPhoneList(device.id, AUTO_ANSWER_LIST);
  const caregivers = useMembers(device.id).data?.caregivers ?? [];
  const unlistedCaregivers = caregivers.filter(({ phone }) => !hasPhone(allowedNumbers, phone));

  function allowPhone(phone: string): void {
    saveEdit((entries) => upsertEntry(entries, { phone })).catch(showErrorToast);
  }

  return (
    <Screen>
      <ScreenHeader title={t('settings.autoAnswer.title')} subtitle={device.wearerName} />
      <StatusBanners dataUpdatedAt={numbersQuery.dataUpdatedAt} />
      {numbersQuery.data ? (
        <ScreenScrollView onRefresh={numbersQuery.refetch}>
          <AppText color="textSecondary">
            {t('settings.autoAnswer.intro', { name: device.wearerName })}
          </AppText>
          <ConfigStatusNotice />
          <AllowedNumbers entries={allowedNumbers} caregivers={caregivers} />
          {unlistedCaregivers.length > 0 && (
            <Section title={t('settings.autoAnswer.notAllowed')}>
              <RowGroup>
                {unlistedCaregivers.map((caregiver) => (
                  <UnlistedCaregiverRow
                    key={caregiver.id}
                    caregiver={caregiver}
                    onAllow={allowPhone}
                  />
                ))}
              </RowGroup>
            </Section>
          )}
        </ScreenScrollView>
      ) : (
        <QueryFallback query={numbersQuery} />
      )}
      {numbersQuery.data && device.role === 'owner' && (
        <ScreenFooter>
          <Button
            variant="tonal"
            icon="add"
            label={t('settings.autoAnswer.add')}
            onPress={() => navigation.navigate('AddAutoAnswerNumber')}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}
