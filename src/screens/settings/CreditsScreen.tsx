import { useTranslation } from 'react-i18next';

import { CreditCard } from '@/components/settings/CreditCard';
import { AppText } from '@/components/shared/AppText';
import { Screen } from '@/components/shared/Screen';
import { ScrollContent } from '@/components/shared/ScrollContent';

export function CreditsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.credits.title')}>
      <ScrollContent>
        <AppText color="secondaryText">{t('settings.credits.introduction')}</AppText>
        <CreditCard name="vendorTable" icon="factory" />
        <CreditCard name="font" icon="format-font" />
        <CreditCard name="icons" icon="shape-outline" />
        <CreditCard name="iconPackage" icon="package-variant-closed" />
      </ScrollContent>
    </Screen>
  );
}
