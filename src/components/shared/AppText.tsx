import { useState } from 'react';
import { type LayoutChangeEvent, PixelRatio, Text, type TextProps } from 'react-native';

import { DETAIL_SEPARATOR } from '@/i18n/joinDetails';
import { wrapDetails } from '@/i18n/wrapDetails';
import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/ThemeProvider';
import { type TextVariant, textVariants } from '@/theme/typography';

const MAX_FONT_SCALE = 2;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

interface JoinedTextProps extends TextProps {
  text: string;
  lineHeight: number;
}

/** If `text` exceeds one line, a line break replaces a separator, so that no line ends with one. */
function JoinedText({ text, lineHeight, ...props }: JoinedTextProps) {
  const [isWrapped, setIsWrapped] = useState(false);

  function detectWrapping({ nativeEvent }: LayoutChangeEvent) {
    const maxFontScale = props.maxFontSizeMultiplier ?? MAX_FONT_SCALE;
    const scaledLineHeight = lineHeight * Math.min(PixelRatio.getFontScale(), maxFontScale);
    if (Math.round(nativeEvent.layout.height / scaledLineHeight) > 1) setIsWrapped(true);
  }

  return (
    <Text {...props} onLayout={detectWrapping}>
      {isWrapped ? wrapDetails(text) : text}
    </Text>
  );
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  children,
  ...props
}: AppTextProps) {
  const colors = useColors();
  const textAlign = isCentered ? 'center' : 'left';
  const textProps: TextProps = {
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    style: [textVariants[variant], { color: colors[color], textAlign }, style],
    ...props,
  };

  if (typeof children !== 'string' || !children.includes(DETAIL_SEPARATOR) || props.selectable) {
    return <Text {...textProps}>{children}</Text>;
  }
  const { lineHeight } = textVariants[variant];
  return <JoinedText key={children} text={children} lineHeight={lineHeight} {...textProps} />;
}
