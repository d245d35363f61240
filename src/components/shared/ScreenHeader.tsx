import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_GAP, spacing } from '@/theme/spacing';
import { useColors } from '@/theme/ThemeProvider';

import { AppText } from './AppText';
import { IconButton, type IconButtonProps } from './IconButton';

export interface ScreenHeaderProps {
  title?: string;
  /** `none` is for the first screen of a tab, which has a larger title. */
  navigationIcon?: 'back' | 'close' | 'none';
  /** Replaces the default, which goes back. */
  onNavigationPress?: () => void;
  /** Placed between the title and the actions. */
  accessory?: ReactNode;
  actions?: IconButtonProps[];
}

export function ScreenHeader(props: ScreenHeaderProps) {
  const { title, navigationIcon = 'back', onNavigationPress, accessory, actions = [] } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isTopLevel = navigationIcon === 'none';

  function closeScreen() {
    // The second press of a double press would close the screen below too.
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <View style={{ backgroundColor: colors.header, paddingTop: insets.top }}>
      <View style={styles.bar}>
        {!isTopLevel && (
          <IconButton
            icon={navigationIcon === 'back' ? 'arrow-left' : 'close'}
            label={t(`common.${navigationIcon}`)}
            color="onHeader"
            onPress={onNavigationPress ?? closeScreen}
          />
        )}
        <View style={[styles.title, isTopLevel && styles.topLevelTitle]}>
          {title !== undefined && (
            <AppText
              variant={isTopLevel ? 'headline' : 'title'}
              color="onHeader"
              role="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {title}
            </AppText>
          )}
        </View>
        {accessory}
        {actions.map((action) => (
          <IconButton key={action.icon} color="onHeader" {...action} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: spacing.xs },
  title: { flex: 1, paddingRight: spacing.sm },
  topLevelTitle: { paddingLeft: CONTENT_GAP },
});
