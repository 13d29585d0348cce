import { useState } from 'react';
import { Pressable } from './gluestack';
import { useLocked } from './Locked';

const pressedLook = { opacity: 0.65 };

/** Anything that can be tapped. It dims while pressed. */
export function Touchable({ label, role = 'button', disabled, onPress, style, ...props }) {
  const [pressed, setPressed] = useState(false);
  const locked = useLocked();
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={Boolean(disabled) || locked}
      onPress={() => onPress()}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      style={[style, pressed && !disabled && pressedLook]}
      {...props}
    />
  );
}
