import { InteractionManager } from 'react-native';

// Without a deadline, a list draws its next rows only once the browser is idle, which Chromium can
// put off for seconds. With one it uses a timer, as on a phone.
InteractionManager.setDeadline(16);

export { FlatList as VirtualList } from 'react-native';
