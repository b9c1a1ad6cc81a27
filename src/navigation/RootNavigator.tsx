import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { use } from 'react';
import { StyleSheet } from 'react-native';

import { BlockTapsContext, TapGuard } from '@/components/common/TapGuard';
import { CosmeticNotesScreen } from '@/screens/cosmetic/CosmeticNotesScreen';
import { CategoryScreen } from '@/screens/home/CategoryScreen';
import { BuyerGuideScreen } from '@/screens/results/BuyerGuideScreen';
import { ResultDetailScreen } from '@/screens/results/ResultDetailScreen';
import { ResultsScreen } from '@/screens/results/ResultsScreen';
import type { RootRoutes } from '@/screens/routes';
import { RunnerScreen } from '@/screens/runner/RunnerScreen';
import { SendToShopScreen } from '@/screens/shop/SendToShopScreen';
import { colors } from '@/theme';

import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<RootRoutes>();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.accent, background: colors.gradientEnd },
};

function RootStack() {
  const blockTaps = use(BlockTapsContext);
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, cardStyle: styles.card }}
      screenListeners={{ beforeRemove: blockTaps }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Category" component={CategoryScreen} />
      {/* The back swipe would take the touch tests' drags from the left edge. */}
      <Stack.Screen name="Runner" component={RunnerScreen} options={{ gestureEnabled: false }} />
      <Stack.Screen name="Results" component={ResultsScreen} />
      <Stack.Screen name="ResultDetail" component={ResultDetailScreen} />
      <Stack.Screen name="BuyerGuide" component={BuyerGuideScreen} />
      <Stack.Screen name="CosmeticNotes" component={CosmeticNotesScreen} />
      <Stack.Screen name="SendToShop" component={SendToShopScreen} />
    </Stack.Navigator>
  );
}

export function RootNavigator() {
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <TapGuard>
        <RootStack />
      </TapGuard>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
