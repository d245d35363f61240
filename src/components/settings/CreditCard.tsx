import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon, type IconName } from '@/components/shared/Icon';
import { Row } from '@/components/shared/Row';
import { RowGroup } from '@/components/shared/RowGroup';
import { useDisclosure } from '@/hooks/useDisclosure';
import { CARD_PADDING, spacing } from '@/theme/spacing';

// The licences require their verbatim text, so it is not in the translations.
import notices from '../../../assets/licenses/notices.json';

interface CreditCardProps {
  name: keyof typeof notices;
  icon: IconName;
}

export function CreditCard({ name, icon }: CreditCardProps) {
  const { t } = useTranslation();
  const { isOpen, open, close } = useDisclosure();

  return (
    <RowGroup>
      <Row
        icon={icon}
        title={t(`settings.credits.${name}.title`)}
        details={[t(`settings.credits.${name}.author`), t(`settings.credits.${name}.license`)]}
        trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />}
        isExpanded={isOpen}
        onPress={isOpen ? close : open}
      />
      {isOpen && (
        <View style={styles.notice}>
          {notices[name].map((paragraph, index) => (
            <AppText key={index} variant="caption" color="secondaryText">
              {paragraph}
            </AppText>
          ))}
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.sm, padding: CARD_PADDING },
});
