import type { Category } from '@probewise/core';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';

import type { RunRequest } from '@/store/thunks/checkup';

export type TabRoutes = { Home: undefined; History: undefined; Settings: undefined };

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  Category: { category: Category };
  Runner: RunRequest;
  Results: { sessionId: string };
  CosmeticNotes: { sessionId: string };
  SendToShop: { sessionId: string };
  ResultDetail: { sessionId: string; testKey: string };
  BuyerGuide: undefined;
};

export type ScreenProps<Name extends keyof RootRoutes> = StackScreenProps<RootRoutes, Name>;

export const useRootNavigation = useNavigation<StackNavigationProp<RootRoutes>>;
