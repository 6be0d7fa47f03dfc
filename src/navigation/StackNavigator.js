import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { SheetProvider } from '../components/overlays/SheetProvider';
import { useTheme } from '../theme';

const Stack = createNativeStackNavigator();

/** A stack of `routes` that starts at the first one. `children` render beside it and can navigate. */
export function StackNavigator({ routes, children }) {
  const { colors, isDark } = useTheme();

  return (
    <NavigationContainer theme={isDark ? DarkTheme : DefaultTheme}>
      <SheetProvider>
        <Stack.Navigator
          screenOptions={{
            headerShown: false,
            contentStyle: { backgroundColor: colors.background },
          }}
        >
          {routes.map(({ name, component, isModal }) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              options={{ animation: isModal ? 'slide_from_bottom' : 'default' }}
            />
          ))}
        </Stack.Navigator>
        {children}
      </SheetProvider>
    </NavigationContainer>
  );
}
