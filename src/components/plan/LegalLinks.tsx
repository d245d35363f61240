import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppText } from '@/components/shared/AppText';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { CONTENT_GAP, MIN_TOUCH_SIZE, radius, spacing } from '@/theme/spacing';

function LegalLink({ label, route }: { label: string; route: 'Terms' | 'Privacy' }) {
  const navigation = useAppNavigation();
  return (
    <TouchableRipple
      borderless
      role="link"
      onPress={() => navigation.navigate(route)}
      style={styles.link}
    >
      <AppText variant="caption" color="secondaryText" style={styles.label}>
        {label}
      </AppText>
    </TouchableRipple>
  );
}

export function LegalLinks() {
  const { t } = useTranslation();
  return (
    <View style={styles.links}>
      <LegalLink label={t('plan.termsLink')} route="Terms" />
      <LegalLink label={t('plan.privacyLink')} route="Privacy" />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', justifyContent: 'center', marginTop: -spacing.sm },
  link: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderRadius: radius.control,
    paddingHorizontal: CONTENT_GAP,
  },
  label: { textDecorationLine: 'underline' },
});
