import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { TextInput } from 'react-native-paper';

import { countCharacters } from '@/domain/edits';
import { radius, spacing } from '@/theme/spacing';
import { useColors } from '@/theme/ThemeProvider';

import { AppText } from './AppText';

interface TextFieldProps<Values extends FieldValues> extends Pick<ViewProps, 'onLayout'> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint: string;
  /** Longer text stays in the field, with an error, so that a paste loses nothing. */
  maxLength: number;
  placeholder?: string;
  isMultiline?: boolean;
  autoFocus?: boolean;
  onSubmit?: () => void;
  onFocusChange?: (isFocused: boolean) => void;
}

export function TextField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  const { control, name, label, hint, maxLength, placeholder, isMultiline, autoFocus, onSubmit } =
    props;
  const { t } = useTranslation();
  const colors = useColors();
  const {
    field: { ref, value, onChange },
    fieldState: { invalid },
  } = useController({ control, name });
  const helperColor = invalid ? 'error' : 'secondaryText';

  return (
    <View onLayout={props.onLayout} style={styles.field}>
      <AppText variant="heading">{label}</AppText>
      <TextInput
        ref={ref}
        mode="outlined"
        aria-label={label}
        value={value}
        placeholder={placeholder}
        error={invalid}
        multiline={isMultiline}
        autoFocus={autoFocus}
        returnKeyType={isMultiline ? 'default' : 'done'}
        onChangeText={onChange}
        onFocus={() => props.onFocusChange?.(true)}
        onBlur={() => props.onFocusChange?.(false)}
        onSubmitEditing={() => onSubmit?.()}
        outlineStyle={styles.outline}
        contentStyle={isMultiline && styles.multilineContent}
        style={[{ backgroundColor: colors.surface }, isMultiline && styles.multiline]}
      />
      <View style={styles.supportingText}>
        <AppText variant="caption" color={helperColor} aria-live="polite" style={styles.hint}>
          {invalid ? t('common.tooLong', { maxLength }) : hint}
        </AppText>
        <AppText variant="caption" color={helperColor}>
          {t('common.characterCount', { length: countCharacters(value), maxLength })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  outline: { borderRadius: radius.control },
  multiline: { minHeight: 112, maxHeight: 180 },
  multilineContent: { paddingTop: spacing.md, paddingBottom: spacing.md },
  supportingText: { flexDirection: 'row', gap: spacing.md },
  hint: { flex: 1 },
});
