// The native stack can freeze when its screens change places (react-native-screens#4382). This
// watches what it is given, in every test.
import { useLayoutEffect, useRef } from 'react';

const library = jest.requireActual('react-native-screens');

/** Each change of order since the last test. */
export const reorderings = [];

/** The screens now on the native stack, by name. */
export const stack = { names: [] };

function ScreenStack(props) {
  const earlier = useRef([]);
  useLayoutEffect(() => {
    const [before, now] = [earlier.current, props.children.map(({ key }) => key)];
    const stayed = (keys, others) => keys.filter((key) => others.includes(key)).join();
    if (stayed(before, now) !== stayed(now, before)) reorderings.push({ before, now });
    earlier.current = now;
    stack.names = now.map((key) => key.split('-')[0]);
  });
  return <library.ScreenStack {...props} />;
}

export const screens = { ...library, ScreenStack };
