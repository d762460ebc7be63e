import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { typeface } from './tokens';

export const FONTS = {
  [typeface.regular]: Inter_400Regular,
  [typeface.strong]: Inter_600SemiBold,
  [typeface.heavy]: Inter_700Bold,
};
