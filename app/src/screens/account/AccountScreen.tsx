import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationsSection } from './NotificationsSection';
import { ProfileCard } from './ProfileCard';
import { SignOutSheet } from './SignOutSheet';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { ConnectionBanner } from '../../components/StatusBanners';
import { useAppNavigation } from '../../navigation/routes';
import { useAccount } from '../../queries/account';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const accountQuery = useAccount();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  return (
    <Screen>
      <ScreenHeader title={t('account.title')} />
      {accountQuery.data ? (
        <ScreenScrollView onRefresh={accountQuery.refetch}>
          <ConnectionBanner dataUpdatedAt={accountQuery.dataUpdatedAt} />
          <ProfileCard account={accountQuery.data} />
          <NotificationsSection />
          <RowGroup>
            <ListRow
              leading={<IconTile icon="logout" tone="neutral" />}
              title={t('account.signOut.action')}
              onPress={() => setIsSignOutOpen(true)}
            />
            <ListRow
              leading={<IconTile icon="delete" tone="danger" />}
              title={t('account.deletion.action')}
              titleColor="danger"
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </RowGroup>
        </ScreenScrollView>
      ) : (
        <QueryFallback query={accountQuery} />
      )}
      {isSignOutOpen && <SignOutSheet onClose={() => setIsSignOutOpen(false)} />}
    </Screen>
  );
}
