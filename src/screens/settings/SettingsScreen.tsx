import { useTranslation } from 'react-i18next';

import { MonitoringRow } from '@/components/monitoring/MonitoringRow';
import { PlanRow } from '@/components/plan/PlanRow';
import { AboutSection } from '@/components/settings/AboutSection';
import { DeleteAllRow } from '@/components/settings/DeleteAllRow';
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
              <PlanRow />
            </RowGroup>
            <Section title={t('settings.networkSection')}>
              <RowGroup>
                <MonitoringRow />
                <Row
                  icon="file-document-outline"
                  title={t('settings.reports.title')}
                  details={[t('settings.reports.detail')]}
                  onPress={() => navigation.navigate('Reports')}
                />
                <Row
                  icon="wifi"
                  title={t('network.title')}
                  details={[t('network.manageDetail')]}
                  onPress={() => navigation.navigate('Networks')}
                />
                <Row
                  icon="router-wireless-settings"
                  title={t('guidance.title')}
                  details={[t('settings.guidanceDetail')]}
                  onPress={() => navigation.navigate('RouterGuidance')}
                />
              </RowGroup>
            </Section>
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
            <Section title={t('settings.dataSection')}>
              <RowGroup>
                <Row
                  icon="database-outline"
                  title={t('storage.title')}
                  details={[
                    settings.retentionDays === null
                      ? t('storage.retention.foreverSummary')
                      : t('storage.retention.daysSummary', { dayCount: settings.retentionDays }),
                  ]}
                  onPress={() => navigation.navigate('Storage')}
                />
                <Row
                  icon="lock-outline"
                  title={t('privacy.title')}
                  details={[t('settings.privacyDetail')]}
                  onPress={() => navigation.navigate('Privacy')}
                />
                <DeleteAllRow />
              </RowGroup>
            </Section>
            <AboutSection />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
