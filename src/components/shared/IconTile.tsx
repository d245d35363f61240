import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { useColors } from '@/theme/ThemeProvider';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone | 'header';
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = 42 }: IconTileProps) {
  const colors = useColors();
  const backgroundColor = tone === 'header' ? colors.headerTile : colors[`${tone}Container`];
  return (
    <View
      style={[
        styles.tile,
        { backgroundColor, width: size, height: size, borderRadius: size * 0.28 },
      ]}
    >
      <Icon
        name={icon}
        size={Math.round(size * 0.54)}
        color={tone === 'header' ? 'onHeader' : tone}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
