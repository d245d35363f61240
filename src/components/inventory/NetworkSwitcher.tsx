import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { OptionSheet, type SheetOption } from '@/components/shared/OptionSheet';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatNetworkName, describeNetworkOption } from '@/i18n/networkText';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/spacing';
import type { NetworkSummary } from '@/types/scanViews';

interface NetworkSwitcherProps {
  networks: NetworkSummary[];
  selectedNetwork: NetworkSummary;
  onSelect: (networkId: string) => void;
}

export function NetworkSwitcher({ networks, selectedNetwork, onSelect }: NetworkSwitcherProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sheet = useDisclosure();
  const name = formatNetworkName(selectedNetwork);

  const options: SheetOption[] = networks.map((network) => ({
    key: network.id,
    icon: 'wifi',
    title: formatNetworkName(network),
    details: [describeNetworkOption(network)],
    isChecked: network.id === selectedNetwork.id,
    onPress: () => onSelect(network.id),
  }));
  options.push({
    key: 'manage',
    icon: 'cog-outline',
    iconTone: 'neutral',
    title: t('network.manage'),
    details: [t('network.manageDetail')],
    onPress: () => navigation.navigate('Networks'),
  });

  return (
    <>
      <TouchableRipple
        borderless
        role="button"
        aria-label={t('network.switcherLabel', { name })}
        onPress={sheet.open}
        style={styles.button}
      >
        <View style={styles.content}>
          <AppText
            variant="label"
            color="onHeader"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.name}
          >
            {name}
          </AppText>
          <Icon name="menu-down" color="onHeader" />
        </View>
      </TouchableRipple>
      <OptionSheet title={t('network.switch')} disclosure={sheet} options={options} />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '42%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  content: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingLeft: spacing.sm },
  name: { flexShrink: 1 },
});
