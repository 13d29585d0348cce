import NetInfo from '@react-native-community/netinfo';

// NetInfo's own check calls a Google address. Only our server's reply matters.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const watchNetwork = (onChange) =>
  NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
