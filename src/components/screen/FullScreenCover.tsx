import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar, StyleSheet, View, type ViewProps } from 'react-native';

/** Covers the runner and hides the system bars while it is mounted. */
export function FullScreenCover({ style, children }: ViewProps) {
  return (
    <View aria-modal style={[StyleSheet.absoluteFill, style]}>
      <StatusBar hidden />
      <NavigationBar hidden />
      {children}
    </View>
  );
}
