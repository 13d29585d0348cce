import { createNativeStackNavigator } from '@react-navigation/native-stack';

const Stack = createNativeStackNavigator();

// Opening another record pushes a screen of its own, so Back returns to the previous one.
const recordOf = ({ params }) => params?.id;

/** `screens` maps route names to components; the first is where the stack starts. */
export function ScreenStack({ screens }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} getId={recordOf} />
      ))}
    </Stack.Navigator>
  );
}
