import { useRef } from 'react';
import { ScrollView, TextInput } from 'react-native';

const CLEARANCE = 16;

/**
 * Keeps the focused field in view when the keyboard takes its room. React Native does that only
 * with `automaticallyAdjustKeyboardInsets`, and only as far as the keyboard's edge, which is behind
 * a pinned button (RCTScrollViewComponentView.mm).
 */
export function FieldScroller(props) {
  const scroller = useRef(null);
  const offset = useRef(0);

  function revealField({ nativeEvent: { layout } }) {
    const content = scroller.current.getInnerViewRef();
    // A field of another screen or sheet isn't inside `content`, and gets no answer.
    TextInput.State.currentlyFocusedInput()?.measureLayout(content, (x, top, width, height) => {
      const y = top + height + CLEARANCE - layout.height;
      if (y > offset.current) scroller.current.scrollTo({ y });
    });
  }

  return (
    <ScrollView
      {...props}
      ref={scroller}
      onLayout={revealField}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
    />
  );
}
