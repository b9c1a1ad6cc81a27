import type { Category, TestKey } from '@probewise/core';
import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';

import type { RunRequest } from '@/store/thunks/checkup';

export type RootRoutes = {
  Tabs: undefined;
  Category: { category: Category };
  Runner: RunRequest;
  Results: { sessionId: string };
  ResultDetail: { sessionId: string; testKey: TestKey };
};

export type ScreenProps<Name extends keyof RootRoutes> = StackScreenProps<RootRoutes, Name>;

export const useRootNavigation = useNavigation<StackNavigationProp<RootRoutes>>;
