import Ionicons from '@expo/vector-icons/Ionicons';
import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { fonts } from './tokens';

export const fontFiles = {
  [fonts.regular]: IBMPlexSansArabic_400Regular,
  [fonts.bold]: IBMPlexSansArabic_600SemiBold,
  ...Ionicons.font,
};
