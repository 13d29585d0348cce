import { Linking } from 'react-native';

/** Reports the link that started the app, and later ones until the returned function is called. */
export function watchLinks(onLink) {
  const firstLink = async () => Linking.getInitialURL();
  firstLink().then(onLink, () => {});
  const subscription = Linking.addEventListener('url', ({ url }) => onLink(url));
  return () => subscription.remove();
}
