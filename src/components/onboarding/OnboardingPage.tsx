import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Row } from '@/components/shared/Row';
import { RowGroup } from '@/components/shared/RowGroup';
import { ScrollContent } from '@/components/shared/ScrollContent';
import { TRIAL_DAYS } from '@/config/plan';
import { useEntitlement } from '@/hooks/useEntitlement';
import { spacing } from '@/theme/spacing';
import { useColors } from '@/theme/ThemeProvider';

import { ONBOARDING_PAGES, type OnboardingPageName } from './onboardingPages';
import { RadarIllustration } from './RadarIllustration';

export function OnboardingPage({ name }: { name: OnboardingPageName }) {
  const { t } = useTranslation();
  const { icon, points } = ONBOARDING_PAGES[name];
  const colors = useColors();
  // The first read starts the trial. On iOS the trial of an earlier installation continues.
  const trialDaysLeft = useEntitlement().data?.trialDaysLeft ?? TRIAL_DAYS;
  const message =
    name === 'trial' && trialDaysLeft < TRIAL_DAYS
      ? t('onboarding.pages.trial.resumed', { count: trialDaysLeft })
      : t(`onboarding.pages.${name}.message`);
  const hero = (
    <View style={[styles.hero, { backgroundColor: colors.header }]}>
      <RadarIllustration icon={icon} />
      <AppText
        variant="display"
        color="onHeader"
        role="heading"
        isCentered
        maxFontSizeMultiplier={1.4}
      >
        {t(`onboarding.pages.${name}.title`, { trialDays: TRIAL_DAYS })}
      </AppText>
      <AppText variant="lead" color="onHeader" isCentered>
        {message}
      </AppText>
    </View>
  );

  return (
    <ScrollContent hero={hero}>
      <RowGroup>
        {points.map((point) => (
          <Row
            key={point.name}
            icon={point.icon}
            title={t(`onboarding.points.${point.name}.title`)}
            details={[t(`onboarding.points.${point.name}.detail`)]}
          />
        ))}
      </RowGroup>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.md },
});
