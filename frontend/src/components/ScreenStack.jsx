import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { keepOrder } from '../navigation/keepOrder';
import { guardScreen } from './ErrorBoundary';

const Stack = createNativeStackNavigator();

/**
 * `screens` maps route names to `() => Component`, so that a screen's module runs only when it is
 * first opened. The first is where the stack starts.
 */
export function ScreenStack({ screens }) {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={guardScreen}
      UNSTABLE_router={keepOrder}
    >
      {Object.entries(screens).map(([name, getComponent]) => (
        <Stack.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Stack.Navigator>
  );
}
