import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { ColorName } from '@/theme/colors';
import { CONTENT_GAP, radius, spacing } from '@/theme/spacing';
import { useColors } from '@/theme/ThemeProvider';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ButtonColors {
  label: ColorName;
  background?: ColorName;
  border?: ColorName;
}

type ButtonVariant = 'filled' | 'outlined' | 'text' | 'destructive' | 'header';

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  filled: { label: 'onPrimary', background: 'primary' },
  outlined: { label: 'primary', border: 'primary' },
  text: { label: 'primary' },
  destructive: { label: 'error' },
  header: { label: 'onHeaderButton', background: 'headerButton' },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: ButtonVariant;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Unlike Paper's button, its label wraps at large font scales. */
export function Button(props: ButtonProps) {
  const { label, onPress, icon, variant = 'filled', isDisabled = false, isLoading = false } = props;
  const colors = useColors();
  const { label: labelColor, background, border } = VARIANT_COLORS[variant];

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        isDisabled && styles.disabled,
        props.style,
      ]}
    >
      <View style={styles.content}>
        {isLoading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
        {icon && !isLoading && <Icon name={icon} color={labelColor} />}
        <AppText variant="strong" color={labelColor} isCentered style={styles.label}>
          {label}
        </AppText>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 48, borderRadius: radius.control, justifyContent: 'center' },
  disabled: { opacity: 0.5 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: CONTENT_GAP,
    paddingVertical: spacing.sm,
  },
  label: { flexShrink: 1 },
});
