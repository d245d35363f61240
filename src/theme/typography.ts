import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

export const fontAssets = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

export const fontFamily = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const satisfies Record<string, keyof typeof fontAssets>;

export const textVariants = {
  display: { fontFamily: fontFamily.bold, fontSize: 26, lineHeight: 33 },
  headline: { fontFamily: fontFamily.bold, fontSize: 22, lineHeight: 28 },
  title: { fontFamily: fontFamily.semiBold, fontSize: 18, lineHeight: 24 },
  heading: { fontFamily: fontFamily.bold, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fontFamily.semiBold, fontSize: 15, lineHeight: 20 },
  lead: { fontFamily: fontFamily.regular, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: fontFamily.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fontFamily.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamily.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fontFamily.semiBold, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof textVariants;
