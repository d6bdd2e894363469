import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useTheme } from '../hooks/useTheme';
import {
  selectIsAdmin,
  selectSessionStatus,
} from '../redux/slices/sessionSlice';
import { MainTabs } from './MainTabs';
import { navigationRef } from './navigationRef';
import { ADMIN_ROUTES, STACK_ROUTES } from './routes';
import { joinRoutes, signedOutRoutes } from './routes/unauthorizedRoutes';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';

const Stack = createStackNavigator();

function getRoutes(sessionStatus, isAdmin) {
  if (sessionStatus === 'signedOut') {
    return signedOutRoutes;
  }
  if (sessionStatus === 'needsOrganization') {
    return joinRoutes;
  }
  return { Tabs: MainTabs, ...STACK_ROUTES, ...(isAdmin && ADMIN_ROUTES) };
}

function createNavigationTheme({ colors, isDark }) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.page },
  };
}

/** Shows the screens that the session status and the member's role allow. */
export function RootNavigator() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const sessionStatus = useSelector(selectSessionStatus);
  const isAdmin = useSelector(selectIsAdmin);

  if (sessionStatus === 'starting') {
    return (
      <View style={[styles.fill, { backgroundColor: theme.colors.page }]} />
    );
  }
  return (
    <NavigationContainer
      key={sessionStatus}
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenLayout={ScreenErrorBoundary}
        screenOptions={{ headerShown: false, cardStyle: styles.fill }}
      >
        {Object.entries(getRoutes(sessionStatus, isAdmin)).map(
          ([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ),
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
