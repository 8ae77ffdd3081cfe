import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OutOfZoneRuleForm } from './OutOfZoneRuleForm';
import { RuleEditorGate } from './RuleEditorGate';
import type { RuleEditor } from './RuleEditorGate';
import { Button } from '../../components/Button';
import { EditorActions } from '../../components/EditorActions';
import { EmptyState } from '../../components/EmptyState';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen, ScreenFooter } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { ZoneIllustration } from '../../components/ZoneIllustration';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import { useAppNavigation } from '../../navigation/routes';
import type { ScreenProps } from '../../navigation/routes';
import { useZones } from '../../queries/zones';

export function OutOfZoneRuleEditorScreen({
  route,
}: ScreenProps<'OutOfZoneRuleEditor'>): ReactElement {
  const { t } = useTranslation();
  const zonesQuery = useZones(useCurrentDevice().id);
  const zones = zonesQuery.data;

  return (
    <RuleEditorGate ruleType="out_of_zone" ruleId={route.params.ruleId}>
      {(editor) =>
        zones?.length ? (
          <OutOfZoneRuleForm editor={editor} zones={zones} />
        ) : (
          <Screen>
            <ScreenHeader title={t('rules.types.out_of_zone.title')} />
            {zones ? <NoZones onDelete={editor.onDelete} /> : <QueryFallback query={zonesQuery} />}
          </Screen>
        )
      }
    </RuleEditorGate>
  );
}

function NoZones({ onDelete }: Pick<RuleEditor, 'onDelete'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { wearerName } = useCurrentDevice();
  return (
    <>
      <ScreenScrollView>
        <EmptyState
          illustration={<ZoneIllustration />}
          title={t('rules.noZones.title')}
          message={t('rules.noZones.message', { name: wearerName })}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <EditorActions onDelete={onDelete}>
          <Button
            icon="add"
            label={t('zones.add')}
            onPress={() => navigation.navigate('ZoneEditor', {})}
          />
        </EditorActions>
      </ScreenFooter>
    </>
  );
}
