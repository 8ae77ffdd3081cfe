import { SOS_CONTACT_MAX_COUNT } from '@nearwell/shared';
import type { SosContactInput } from '@nearwell/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { moveEntry } from './listEdits';
import { SortableRows } from './SortableRows';
import { SosContactRow } from './SosContactRow';
import { SOS_LIST } from '../../api/endpoints/phoneLists';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { Skeleton } from '../../components/Skeleton';
import { showErrorToast } from '../../components/toast';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import { useAppNavigation } from '../../navigation/routes';
import { useOptimisticPhoneList, usePhoneList } from '../../queries/phoneLists';
import { spacing } from '../../styles/layout';

export function OwnerSosSection(): ReactElement {
  const { t } = useTranslation();
  const contactsQuery = usePhoneList(useCurrentDevice().id, SOS_LIST);

  if (contactsQuery.data) {
    return (
      <Section title={t('settings.sos.title')} footnote={t('settings.sos.voicemail')}>
        <SosContactList />
      </Section>
    );
  }
  return (
    <Section title={t('settings.sos.title')}>
      {contactsQuery.error ? (
        <Notice
          icon="cloud-off"
          tone="neutral"
          title={t('errors.loadFailed')}
          action={{ label: t('common.tryAgain'), onPress: () => void contactsQuery.refetch() }}
        />
      ) : (
        <Skeleton />
      )}
    </Section>
  );
}

export function MemberSosSection(): ReactElement {
  const { t } = useTranslation();
  const { sosContactNames } = useCurrentDevice();
  return (
    <Section title={t('settings.sos.memberTitle')}>
      <Card>
        <ListRow
          leading={<IconTile icon="lock" tone="neutral" />}
          title={t('settings.sos.count', { count: sosContactNames.length })}
          details={[t('settings.sos.ownerOnly')]}
        />
      </Card>
    </Section>
  );
}

function SosContactList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [contacts, saveEdit] = useOptimisticPhoneList(useCurrentDevice().id, SOS_LIST);

  function moveContact({ name, phone }: SosContactInput, toIndex: number): void {
    saveEdit((entries) => moveEntry(entries, phone, toIndex)).catch(showErrorToast);
    AccessibilityInfo.announceForAccessibility(
      t('settings.sos.moved', { name, order: toIndex + 1 }),
    );
  }

  return (
    <Card>
      <SortableRows
        items={contacts}
        getKey={(contact) => contact.phone}
        renderItem={(contact, index) => (
          <SosContactRow
            contact={contact}
            index={index}
            contactCount={contacts.length}
            onPress={() => navigation.navigate('SosContactEditor', { phone: contact.phone })}
            onMove={(toIndex) => moveContact(contact, toIndex)}
          />
        )}
        onMove={moveContact}
      />
      {contacts.length < SOS_CONTACT_MAX_COUNT ? (
        <ListRow
          leading={<IconTile icon="add" tone="neutral" />}
          title={contacts.length === 1 ? t('settings.sos.addSecond') : t('settings.sos.addThird')}
          trailing={false}
          onPress={() => navigation.navigate('SosContactEditor', {})}
        />
      ) : (
        <AppText variant="secondary" color="textSecondary" style={styles.fullNote}>
          {t('settings.sos.full')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fullNote: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
