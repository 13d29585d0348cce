import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { keepOrder } from '../navigation/keepOrder';
import { guardScreen } from './ErrorBoundary';

const Stack = createNativeStackNavigator();

/** `screens` maps route names to components; the first is where the stack starts. */
export function ScreenStack({ screens }) {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={guardScreen}
      UNSTABLE_router={keepOrder}
    >
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
