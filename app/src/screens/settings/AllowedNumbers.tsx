import { formatPhone } from '@nearwell/shared';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { removeEntry } from './listEdits';
import { AUTO_ANSWER_LIST, SOS_LIST } from '../../api/endpoints/phoneLists';
import type { PhoneEntry } from '../../api/endpoints/phoneLists';
import { Avatar } from '../../components/Avatar';
import { RowGroup } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import type { Caregiver } from '../../queries/members';
import { useEditPhoneList, usePhoneList } from '../../queries/phoneLists';

interface AllowedNumbersProps {
  entries: PhoneEntry[];
  caregivers: Caregiver[];
}

export function AllowedNumbers({ entries, caregivers }: AllowedNumbersProps): ReactElement {
  const { t } = useTranslation();
  const device = useCurrentDevice();
  const isOwner = device.role === 'owner';
  const sosContacts = usePhoneList(device.id, SOS_LIST, { isEnabled: isOwner }).data ?? [];

  function findName(phone: string): string | undefined {
    const caregiver = caregivers.find((candidate) => candidate.phone === phone);
    if (caregiver) return caregiver.displayName;
    return isOwner ? sosContacts.find((contact) => contact.phone === phone)?.name : undefined;
  }

  return (
    <Section
      title={t('settings.autoAnswer.allowed')}
      footnote={isOwner ? undefined : t('settings.readOnly')}
    >
      <RowGroup>
        {entries.map(({ phone }) => (
          <AllowedNumberRow
            key={phone}
            phone={phone}
            name={findName(phone)}
            isRemovable={isOwner}
          />
        ))}
        {entries.length === 0 && (
          <ListRow
            leading={<IconTile icon="phone-disabled" tone="neutral" />}
            title={t('settings.autoAnswer.count', { count: 0 })}
            details={[t('settings.autoAnswer.emptyHint')]}
          />
        )}
      </RowGroup>
    </Section>
  );
}

interface AllowedNumberRowProps {
  phone: string;
  /** Of the caregiver or SOS contact who has `phone`. */
  name: string | undefined;
  isRemovable: boolean;
}

function AllowedNumberRow({ phone, name, isRemovable }: AllowedNumberRowProps): ReactElement {
  const title = name ?? formatPhone(phone);
  return (
    <ListRow
      leading={name ? <Avatar name={name} /> : <IconTile icon="call" tone="neutral" />}
      title={title}
      details={name ? [formatPhone(phone)] : []}
      trailing={isRemovable && <RemoveNumberButton phone={phone} name={title} />}
    />
  );
}

/** A successful removal unmounts the row, which also closes the sheet. */
function RemoveNumberButton({ phone, name }: { phone: string; name: string }): ReactElement {
  const { t } = useTranslation();
  const removal = useEditPhoneList(useCurrentDevice().id, AUTO_ANSWER_LIST);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="remove-circle-outline"
        color="danger"
        label={t('settings.autoAnswer.removeLabel', { name })}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('settings.autoAnswer.removeTitle', { name })}
          message={t('settings.autoAnswer.removeMessage')}
          confirmLabel={t('settings.remove')}
          mutation={removal}
          onConfirm={() => removal.mutate((entries) => removeEntry(entries, phone))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
