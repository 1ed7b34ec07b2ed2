import '../../../global.css';
import { RobotoMono_500Medium } from '@expo-google-fonts/roboto-mono/500Medium';
import { Ubuntu_700Bold } from '@expo-google-fonts/ubuntu/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useColorScheme, View } from 'react-native';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '../theme';

const FONTS = {
  'Ubuntu-Bold': Ubuntu_700Bold,
  'RobotoMono-Medium': RobotoMono_500Medium,
  ...MaterialCommunityIcons.font
};

/** Gives the colour tokens their values, and loads the fonts. */
export function ThemeProvider({
  children
}: {
  children: ReactNode;
}): ReactElement {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const cssVariables = useMemo(() => vars(theme.colors), [theme]);
  const [loaded, error] = useFonts(FONTS);
  return (
    <ThemeContext value={theme}>
      <View className="flex-1" style={cssVariables}>
        <StatusBar style="auto" />
        <View className="flex-1 overflow-hidden bg-page">
          {loaded || error ? children : null}
        </View>
      </View>
    </ThemeContext>
  );
}
