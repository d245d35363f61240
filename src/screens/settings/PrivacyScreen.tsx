import { useTranslation } from 'react-i18next';

import { LegalTopic } from '@/components/settings/LegalTopic';
import { Hero } from '@/components/shared/Hero';
import { RowGroup } from '@/components/shared/RowGroup';
import { Screen } from '@/components/shared/Screen';
import { ScrollContent } from '@/components/shared/ScrollContent';
import { Section } from '@/components/shared/Section';

const SECTIONS = ['phone', 'wifi', 'internet', 'copies'] as const;

const TOPICS = [
  { section: 'phone', name: 'savedData', icon: 'cellphone' },
  { section: 'phone', name: 'location', icon: 'map-marker-outline' },
  { section: 'wifi', name: 'scans', icon: 'radar' },
  { section: 'wifi', name: 'monitoring', icon: 'shield-sync-outline' },
  { section: 'wifi', name: 'nameLookups', icon: 'dns-outline' },
  { section: 'internet', name: 'verification', icon: 'receipt-text-check-outline' },
  { section: 'internet', name: 'attestation', icon: 'storefront-outline' },
  { section: 'internet', name: 'internetTools', icon: 'speedometer' },
  { section: 'internet', name: 'ipAddress', icon: 'web' },
  { section: 'copies', name: 'exports', icon: 'export-variant' },
  { section: 'copies', name: 'systemBackup', icon: 'cloud-outline' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  const hero = (
    <Hero icon="lock-outline" title={t('privacy.headline')} subtitle={t('privacy.subtitle')} />
  );

  return (
    <Screen title={t('privacy.title')}>
      <ScrollContent hero={hero}>
        {SECTIONS.map((section) => (
          <Section key={section} title={t(`privacy.sections.${section}`)}>
            <RowGroup>
              {TOPICS.filter((topic) => topic.section === section).map(({ name, icon }) => (
                <LegalTopic
                  key={name}
                  icon={icon}
                  title={t(`privacy.topics.${name}.title`)}
                  text={t(`privacy.topics.${name}.text`)}
                />
              ))}
            </RowGroup>
          </Section>
        ))}
      </ScrollContent>
    </Screen>
  );
}
