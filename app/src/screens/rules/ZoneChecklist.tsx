import type { Zone } from '@nearwell/shared';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import { normalizeForSearch } from '../../localization/normalizeForSearch';
import { sizes, spacing } from '../../styles/layout';

/** A list cannot be virtualized inside the form's scroll view, so it is paged and searchable. */
const PAGE_SIZE = 12;

interface ZoneChecklistProps {
  zones: readonly Zone[];
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
}

export function ZoneChecklist({ zones, selectedIds, onChange }: ZoneChecklistProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  // Only the initial selection sorts first, so that a row never moves under the finger.
  const [initialIds] = useState(() => new Set(selectedIds));

  const searchTerm = normalizeForSearch(searchText);
  const matchingZones = zones
    .filter(({ name }) => normalizeForSearch(name).includes(searchTerm))
    .sort((first, second) => Number(initialIds.has(second.id)) - Number(initialIds.has(first.id)));

  return (
    <Section
      title={t('rules.checklist.title')}
      footnote={selectedIds.length > 1 ? t('rules.checklist.footnote') : undefined}
    >
      {(zones.length > PAGE_SIZE || searchText !== '') && (
        <TextField
          label={t('rules.checklist.search')}
          value={searchText}
          onChangeText={setSearchText}
          returnKeyType="search"
          autoCorrect={false}
          hint={matchingZones.length === 0 ? t('rules.checklist.noMatch') : undefined}
        />
      )}
      <RowGroup>
        {matchingZones.slice(0, rowLimit).map(({ id, name }) => (
          <CheckboxRow
            key={id}
            title={name}
            isChecked={selectedIds.includes(id)}
            onChange={(isChecked) =>
              onChange(
                isChecked ? [...selectedIds, id] : selectedIds.filter((other) => other !== id),
              )
            }
          />
        ))}
      </RowGroup>
      {matchingZones.length > rowLimit && (
        <Button
          variant="text"
          label={t('rules.checklist.showMore')}
          onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}

interface CheckboxRowProps {
  title: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

function CheckboxRow({ title, isChecked, onChange }: CheckboxRowProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      label={title}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <Icon
        name={isChecked ? 'check-box' : 'check-box-outline-blank'}
        size={28}
        color={isChecked ? 'primary' : 'controlBorder'}
      />
      <AppText variant="label" style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  title: { flex: 1 },
});
