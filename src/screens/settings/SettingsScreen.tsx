import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/shared/ChoiceChips';
import { QueryView } from '@/components/shared/QueryView';
import { Row } from '@/components/shared/Row';
import { RowGroup } from '@/components/shared/RowGroup';
import { Screen } from '@/components/shared/Screen';
import { ScrollContent } from '@/components/shared/ScrollContent';
import { Section } from '@/components/shared/Section';
import type { TabScreenProps } from '@/navigation/types';
import { useGetSettingsQuery, useUpdateSettingsMutation } from '@/store/api/settingsApi';
import { THEME_MODES } from '@/types/settings';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const query = useGetSettingsQuery();
  const [updateSettings] = useUpdateSettingsMutation();

  return (
    <Screen title={t('common.tabs.Settings')} navigationIcon="none">
      <QueryView query={query}>
        {(settings) => (
          <ScrollContent>
            <RowGroup>
              <Row
                icon="wifi"
                title={t('network.title')}
                details={[t('network.manageDetail')]}
                onPress={() => navigation.push('Networks')}
              />
              <Row
                icon="router-wireless-settings"
                title={t('guidance.title')}
                onPress={() => navigation.push('RouterGuidance')}
              />
            </RowGroup>
            <Section title={t('settings.appearance.title')}>
              <ChoiceChips
                label={t('settings.appearance.title')}
                options={THEME_MODES.map((value) => ({
                  value,
                  label: t(`settings.appearance.${value}`),
                }))}
                value={settings.themeMode}
                onChange={(themeMode) => updateSettings({ themeMode })}
              />
            </Section>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
