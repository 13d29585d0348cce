import { FlatList, InteractionManager, ScrollView, View } from 'react-native';

// Without a deadline, a list draws its next rows only once the browser is idle, which Chromium can
// put off for seconds. With one it uses a timer, as on a phone.
InteractionManager.setDeadline(16);

// The browser would follow the spinner at the end as rows arrive, and so page on by itself.
const unanchored = { overflowAnchor: 'none' };

// A covered screen measures as nothing. Told that, the list would lose its place.
const whileShown = (handler) => (event) => {
  const { layout, layoutMeasurement } = event.nativeEvent;
  if ((layout ?? layoutMeasurement).width > 0) handler?.(event);
};

const scroller = (props) => <ScrollView {...props} onScroll={whileShown(props.onScroll)} />;

function Cell({ style, onLayout, onFocusCapture, children }) {
  return (
    <View {...{ style, onFocusCapture }} onLayout={whileShown(onLayout)}>
      {children}
    </View>
  );
}

export function VirtualList(props) {
  return (
    <FlatList
      style={unanchored}
      CellRendererComponent={Cell}
      renderScrollComponent={scroller}
      {...props}
    />
  );
}
