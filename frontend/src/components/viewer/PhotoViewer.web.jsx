import { useEffect, useState } from 'react';
import { Loading } from './fileStates';

/** The gesture library is a tenth of the app, so a browser fetches it with the first photo. */
export function PhotoViewer(props) {
  const [loaded, setLoaded] = useState(null);
  const { onError } = props;
  useEffect(() => void import('./PhotoView').then(setLoaded, onError), [onError]);
  return loaded ? <loaded.PhotoView {...props} /> : <Loading progress={1} />;
}
