import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import type { Tone } from '@/theme/colors';
import { useColors } from '@/theme/ThemeProvider';

interface ScoreRingProps {
  score: number | null;
  tone: Tone;
  size: number;
}

export function ScoreRing({ score, tone, size }: ScoreRingProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const center = size / 2;
  const strokeWidth = size / 11;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };

  return (
    <View
      accessible
      role="img"
      aria-label={score === null ? t('security.noScoreLabel') : t('security.scoreLabel', { score })}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors[`${tone}Container`]} />
        {score !== null && score > 0 && (
          <Circle
            {...circle}
            stroke={colors[tone]}
            strokeLinecap="round"
            strokeDasharray={[(circumference * score) / 100, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      {score === null ? (
        <Icon name="help" />
      ) : (
        <AppText variant="headline" maxFontSizeMultiplier={1.1}>
          {score}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
