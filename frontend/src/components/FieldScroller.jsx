import { createContext, useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { createStore } from '../utils/store';
import { fieldUnderKeyboard } from './fieldUnderKeyboard';

const CLEARANCE = 16;

/** The set of a scroller's views that show an error. */
export const InvalidFields = createContext(null);

const refusedSends = createStore(0);

export const showFirstInvalidField = () => refusedSends.set(refusedSends.get() + 1);

/** Scrolls just far enough to show `field`. One that is outside the scroller gets no measure. */
function reveal(field, scroller, offset) {
  field?.measureLayout(scroller.getInnerViewRef(), (x, top, width, height) =>
    scroller.getNativeScrollRef().measure((...[, , , room]) => {
      const lowest = top + height + CLEARANCE - room;
      const y = Math.max(0, lowest, Math.min(offset, top - CLEARANCE));
      if (y !== offset) scroller.scrollTo({ y });
    }),
  );
}

/** A ScrollView that brings a field out from under the keyboard, and an invalid one into view. */
export function FieldScroller({ children, ...props }) {
  const scroller = useRef(null);
  const offset = useRef(0);
  const [invalid] = useState(() => new Set());

  useEffect(
    () => refusedSends.subscribe(() => reveal([...invalid][0], scroller.current, offset.current)),
    [invalid],
  );

  return (
    <ScrollView
      {...props}
      ref={scroller}
      onLayout={() => reveal(fieldUnderKeyboard(), scroller.current, offset.current)}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
    >
      <InvalidFields value={invalid}>{children}</InvalidFields>
    </ScrollView>
  );
}
