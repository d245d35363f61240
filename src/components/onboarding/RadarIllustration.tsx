import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Icon, type IconName } from '@/components/shared/Icon';
import { IconTile } from '@/components/shared/IconTile';
import { useColors } from '@/theme/ThemeProvider';

const SIZE = 200;
const CENTER = SIZE / 2;
const DEVICE_TILE_SIZE = 32;
const RING_RADII = [60, 84];

/** On a shorter screen the illustration would push the text under the buttons. */
const MIN_WINDOW_HEIGHT = 760;

const DEVICES: { icon: IconName; x: number; y: number }[] = [
  { icon: 'laptop', x: -66, y: -52 },
  { icon: 'television', x: 54, y: -64 },
  { icon: 'printer', x: 78, y: 32 },
  { icon: 'speaker', x: -72, y: 44 },
];

/** Devices on rings around `icon`. */
export function RadarIllustration({ icon }: { icon: IconName }) {
  const colors = useColors();
  const { height } = useWindowDimensions();
  if (height < MIN_WINDOW_HEIGHT) return <IconTile icon={icon} tone="header" size={60} />;

  return (
    <View style={styles.illustration}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        {RING_RADII.map((ringRadius) => (
          <Circle
            key={ringRadius}
            cx={CENTER}
            cy={CENTER}
            r={ringRadius}
            fill="none"
            stroke={colors.onHeader}
            strokeOpacity={0.22}
            strokeWidth={1.5}
          />
        ))}
      </Svg>
      {DEVICES.map((device) => (
        <View
          key={device.icon}
          style={[
            styles.device,
            { transform: [{ translateX: device.x }, { translateY: device.y }] },
          ]}
        >
          <IconTile icon={device.icon} tone="header" size={DEVICE_TILE_SIZE} />
        </View>
      ))}
      <View style={[styles.center, { backgroundColor: colors.headerButton }]}>
        <Icon name={icon} size={40} color="onHeaderButton" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  device: {
    position: 'absolute',
    top: CENTER - DEVICE_TILE_SIZE / 2,
    left: CENTER - DEVICE_TILE_SIZE / 2,
  },
  center: {
    width: 76,
    height: 76,
    borderRadius: 38,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
