import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CaregiverList } from './CaregiverList';
import { InviteList } from './InviteList';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LeaveDeviceButton } from '../../components/LeaveDeviceButton';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen, ScreenFooter } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { StatusBanners } from '../../components/StatusBanners';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import type { ScreenProps } from '../../navigation/routes';
import { useMembers } from '../../queries/members';

export function CaregiversScreen({ navigation }: ScreenProps<'Caregivers'>): ReactElement {
  const { t } = useTranslation();
  const device = useCurrentDevice();
  const membersQuery = useMembers(device.id);
  const members = membersQuery.data;

  return (
    <Screen>
      <ScreenHeader title={t('caregivers.title')} subtitle={device.wearerName} />
      <StatusBanners dataUpdatedAt={membersQuery.dataUpdatedAt} />
      {members ? (
        <>
          <ScreenScrollView onRefresh={membersQuery.refetch}>
            <CaregiverList caregivers={members.caregivers} />
            <InviteList invites={members.invites} />
            {members.caregivers.length === 1 && members.invites.length === 0 && (
              <EmptyState
                illustration="group-add"
                title={t('caregivers.emptyTitle')}
                message={t('caregivers.emptyMessage')}
              />
            )}
          </ScreenScrollView>
          <ScreenFooter>
            {device.role === 'owner' ? (
              <Button
                icon="person-add"
                label={t('caregivers.invite.title')}
                onPress={() => navigation.navigate('InviteCaregiver')}
              />
            ) : (
              <LeaveDeviceButton />
            )}
          </ScreenFooter>
        </>
      ) : (
        <QueryFallback query={membersQuery} />
      )}
    </Screen>
  );
}
