import { AmiriQuran_400Regular } from '@expo-google-fonts/amiri-quran/400Regular';
import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';

/** One family a weight, because `fontWeight` on a loaded font selects the system font on Android. */
export const FONT_SOURCES = {
  AmiriQuran: AmiriQuran_400Regular,
  Inter: Inter_400Regular,
  InterSemiBold: Inter_600SemiBold,
  PlexArabic: IBMPlexSansArabic_400Regular,
  PlexArabicSemiBold: IBMPlexSansArabic_600SemiBold,
};

export type FontFamily = keyof typeof FONT_SOURCES;
