import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { NotoSansGeorgian_400Regular } from '@expo-google-fonts/noto-sans-georgian/400Regular';
import { NotoSansGeorgian_600SemiBold } from '@expo-google-fonts/noto-sans-georgian/600SemiBold';
import { NotoSansGeorgian_700Bold } from '@expo-google-fonts/noto-sans-georgian/700Bold';
import { Vazirmatn_400Regular } from '@expo-google-fonts/vazirmatn/400Regular';
import { Vazirmatn_600SemiBold } from '@expo-google-fonts/vazirmatn/600SemiBold';
import { Vazirmatn_700Bold } from '@expo-google-fonts/vazirmatn/700Bold';

export const fontAssets = {
  Inter400: Inter_400Regular,
  Inter600: Inter_600SemiBold,
  Inter700: Inter_700Bold,
  NotoSansGeorgian400: NotoSansGeorgian_400Regular,
  NotoSansGeorgian600: NotoSansGeorgian_600SemiBold,
  NotoSansGeorgian700: NotoSansGeorgian_700Bold,
  Vazirmatn400: Vazirmatn_400Regular,
  Vazirmatn600: Vazirmatn_600SemiBold,
  Vazirmatn700: Vazirmatn_700Bold,
};

export const textVariants = {
  caption: { fontSize: 12, lineHeight: 18, weight: 400 },
  captionStrong: { fontSize: 12, lineHeight: 18, weight: 600 },
  body: { fontSize: 14, lineHeight: 20, weight: 400 },
  bodyStrong: { fontSize: 14, lineHeight: 20, weight: 600 },
  large: { fontSize: 16, lineHeight: 24, weight: 400 },
  largeStrong: { fontSize: 16, lineHeight: 24, weight: 600 },
  amount: { fontSize: 16, lineHeight: 24, weight: 700 },
  heading: { fontSize: 18, lineHeight: 26, weight: 600 },
  metric: { fontSize: 20, lineHeight: 28, weight: 700 },
  title: { fontSize: 24, lineHeight: 34, weight: 700 },
  hero: { fontSize: 34, lineHeight: 48, weight: 700 },
};

/** The font follows the text, not the language: a Georgian shop name can appear in an English screen. */
export const getFontFamily = (text, weight) => {
  if (/[\u0600-\u06ff]/.test(text)) return `Vazirmatn${weight}`;
  if (/[\u10a0-\u10ff]/.test(text)) return `NotoSansGeorgian${weight}`;
  return `Inter${weight}`;
};
