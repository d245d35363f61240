import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import type { ColorName } from '@/theme/colors';

interface FigureProps {
  /** Undefined until it is measured. */
  value: string | undefined;
  unit: string;
  color: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function Figure({ value, unit, color, style }: FigureProps) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      aria-label={value ? `${value} ${unit}` : `${unit}: ${t('tools.notMeasured')}`}
      style={style}
    >
      <AppText
        variant="display"
        color={value ? color : 'secondaryText'}
        maxFontSizeMultiplier={1.5}
      >
        {value ?? '–'}
      </AppText>
      <AppText variant="caption" color="secondaryText">
        {unit}
      </AppText>
    </View>
  );
}
