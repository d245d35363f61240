import { useTranslation } from 'react-i18next';

import { Row } from '@/components/shared/Row';
import { RowGroup } from '@/components/shared/RowGroup';
import { Section } from '@/components/shared/Section';
import { RULES_VERSION } from '@/domain/security/rulesVersion';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useServices } from '@/hooks/useServices';

export function AboutSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { system } = useServices();

  return (
    <Section title={t('settings.about.title')}>
      <RowGroup>
        <Row
          icon="text-box-outline"
          title={t('plan.terms.title')}
          onPress={() => navigation.navigate('Terms')}
        />
        <Row
          icon="heart-outline"
          title={t('settings.credits.title')}
          onPress={() => navigation.navigate('Credits')}
        />
        <Row
          icon="information-outline"
          iconTone="neutral"
          title={t('settings.about.appVersion', { version: system.appVersion })}
          details={[t('settings.about.rulesVersion', { version: RULES_VERSION })]}
        />
      </RowGroup>
    </Section>
  );
}
