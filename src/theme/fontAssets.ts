import Ionicons from '@expo/vector-icons/Ionicons';
import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_600SemiBold } from '@expo-google-fonts/dm-sans/600SemiBold';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { Raleway_700Bold } from '@expo-google-fonts/raleway/700Bold';

export const FONT_ASSETS = {
  DMSans_400Regular,
  DMSans_600SemiBold,
  IBMPlexSans_600SemiBold,
  Raleway_700Bold,
  ...Ionicons.font,
};
