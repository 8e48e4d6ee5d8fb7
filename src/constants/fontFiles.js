import { faces } from './theme';

export const fontFiles = {
  [faces.regular]: require('@expo-google-fonts/montserrat/500Medium/Montserrat_500Medium.ttf'),
  [faces.bold]: require('@expo-google-fonts/montserrat/700Bold/Montserrat_700Bold.ttf'),
  [faces.urdu]: require('@expo-google-fonts/noto-nastaliq-urdu/600SemiBold/NotoNastaliqUrdu_600SemiBold.ttf'),
};
