import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatEmail } from './formatEmail';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { FormStatus } from '../../components/FormStatus';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { showSuccessToast } from '../../components/toast';
import { useAfterSuccess } from '../../hooks/useAfterSuccess';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import { useServerNow } from '../../hooks/useNow';
import { formatShortDateTime } from '../../localization/formatTime';
import { useInviteCaregiver, useRemoveMembership } from '../../queries/members';
import type { Invite } from '../../queries/members';

export function InviteList({ invites }: { invites: Invite[] }): ReactElement {
  const { t } = useTranslation();
  const { role } = useCurrentDevice();
  const [selectedInvite, setSelectedInvite] = useState<Invite | null>(null);

  return (
    <>
      {invites.length > 0 && (
        <Section title={t('caregivers.pending.title')}>
          <RowGroup>
            {invites.map((invite) => (
              <InviteRow
                key={invite.id}
                invite={invite}
                onPress={role === 'owner' ? () => setSelectedInvite(invite) : undefined}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {selectedInvite && (
        <InviteSheet invite={selectedInvite} onClose={() => setSelectedInvite(null)} />
      )}
    </>
  );
}

function InviteRow({ invite, onPress }: { invite: Invite; onPress?: () => void }): ReactElement {
  const { t } = useTranslation();
  const time = formatShortDateTime(invite.inviteExpiresAt, useServerNow());
  const expiry = t('caregivers.pending.expiry', { time });
  return (
    <ListRow
      leading={<IconTile icon="mail-outline" tone="neutral" />}
      title={formatEmail(invite.invitedEmail)}
      details={[expiry]}
      onPress={onPress}
    />
  );
}

function InviteSheet({ invite, onClose }: { invite: Invite; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const email = invite.invitedEmail;
  const resend = useInviteCaregiver(invite.deviceId);
  const revocation = useRemoveMembership(invite);

  useAfterSuccess(resend.isSuccess || revocation.isSuccess, () => {
    showSuccessToast(
      resend.isSuccess ? t('caregivers.invite.sent') : t('caregivers.pending.revoked'),
    );
    onClose();
  });

  return (
    <Sheet
      title={t('caregivers.pending.sheetTitle')}
      message={t('caregivers.pending.message', { email })}
      onClose={onClose}
    >
      <FormStatus error={revocation.error ?? resend.error} offlineText={t('caregivers.offline')} />
      <Button
        variant="tonal"
        icon="forward-to-inbox"
        label={t('caregivers.pending.resend')}
        isLoading={resend.isPending}
        isDisabled={revocation.isPending}
        onPress={() => resend.mutate({ email })}
      />
      <Button
        variant="danger"
        icon="block"
        label={t('caregivers.pending.revoke')}
        isLoading={revocation.isPending}
        isDisabled={resend.isPending}
        onPress={() => revocation.mutate()}
      />
      <Button variant="outline" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
