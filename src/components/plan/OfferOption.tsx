import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { CONTENT_GAP, radius, spacing } from '@/theme/spacing';
import { useColors } from '@/theme/ThemeProvider';
import type { Offer } from '@/types/billing';

/** Fits the longest plan title. With less width, the price moves to its own line. */
const MIN_DESCRIPTION_WIDTH = 62;

interface OfferOptionProps {
  offer: Offer;
  isChecked: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function OfferOption({ offer, isChecked, isDisabled, onPress }: OfferOptionProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const frameColors = isChecked
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <TouchableRipple
      borderless
      role="radio"
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.frame, isChecked && styles.checkedFrame, frameColors]}
    >
      <View style={styles.content}>
        <Icon
          name={isChecked ? 'radiobox-marked' : 'radiobox-blank'}
          color={isChecked ? 'primary' : 'secondaryText'}
        />
        <View style={styles.text}>
          <View style={[styles.description, { flexBasis: MIN_DESCRIPTION_WIDTH * fontScale }]}>
            <AppText variant="strong">{t(`plan.offers.${offer.plan}.title`)}</AppText>
            <AppText variant="caption" color="secondaryText">
              {t(`plan.offers.${offer.plan}.detail`)}
            </AppText>
          </View>
          <AppText variant="title">{offer.localizedPrice}</AppText>
        </View>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  // The padding makes up for the thinner border, so that a selection does not move the content.
  frame: { borderRadius: radius.card, borderWidth: 1, padding: 1 },
  checkedFrame: { borderWidth: 2, padding: 0 },
  content: { flexDirection: 'row', alignItems: 'center', gap: CONTENT_GAP, padding: CONTENT_GAP },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  description: { flexGrow: 1, gap: 1 },
});
