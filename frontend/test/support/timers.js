import { act } from '@testing-library/react-native';

const { setTimeout: start } = global;
const restore = () => (global.setTimeout = start);

afterEach(() => void restore());

/**
 * Holds the timers whose delay `matches`, so that a test needn't race the machine. The returned
 * function runs them, and lets later ones pass.
 */
export function holdTimers(matches) {
  const held = [];
  global.setTimeout = (run, delay, ...rest) =>
    matches(delay) ? void held.push(run) : start(run, delay, ...rest);
  return () => {
    restore();
    return act(async () => held.splice(0).forEach((run) => run()));
  };
}
