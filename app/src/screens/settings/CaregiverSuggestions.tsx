import { formatPhone } from '@nearwell/shared';
import type { SosContactInput } from '@nearwell/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasPhone } from './listEdits';
import { Avatar } from '../../components/Avatar';
import { RowGroup } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import { useMembers } from '../../queries/members';

interface CaregiverSuggestionsProps {
  contacts: SosContactInput[];
  /** Receives the number formatted for display. */
  onSelect: (suggestion: SosContactInput) => void;
}

/** Offers each caregiver who has a phone number that is not among `contacts`. */
export function CaregiverSuggestions({
  contacts,
  onSelect,
}: CaregiverSuggestionsProps): ReactElement | null {
  const { t } = useTranslation();
  const caregivers = useMembers(useCurrentDevice().id).data?.caregivers ?? [];
  const suggestions = caregivers.flatMap(({ id, displayName, phone }) =>
    phone === null || hasPhone(contacts, phone)
      ? []
      : [{ id, name: displayName, phone: formatPhone(phone) }],
  );

  if (suggestions.length === 0) return null;
  return (
    <Section title={t('settings.sosEditor.suggestions')}>
      <RowGroup>
        {suggestions.map(({ id, name, phone }) => (
          <ListRow
            key={id}
            leading={<Avatar name={name} />}
            title={name}
            details={[phone]}
            trailing={<Icon name="north-west" size={20} color="textSecondary" />}
            onPress={() => onSelect({ name, phone })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
