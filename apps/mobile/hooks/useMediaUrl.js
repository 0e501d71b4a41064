import { useEffect, useState } from 'react';
import { useServices } from '../context/services';
import { getUrlCache } from '../lib/media/getUrlCache';

/** Returns undefined while the URL loads, if it cannot be loaded, and if `mediaKey` is null. */
export function useMediaUrl(mediaKey) {
  const { media } = useServices();
  const [loaded, setLoaded] = useState(null);
  const urlCache = media && mediaKey ? getUrlCache(media) : null;
  const cachedUrl = urlCache?.getCachedUrl(mediaKey);

  useEffect(() => {
    if (!urlCache || cachedUrl) return undefined;
    let isCurrent = true;
    urlCache.loadUrl(mediaKey).then(
      (url) => isCurrent && setLoaded({ mediaKey, url }),
      // The caller keeps its placeholder, and the next mount asks again.
      () => {},
    );
    return () => {
      isCurrent = false;
    };
  }, [urlCache, mediaKey, cachedUrl]);

  return cachedUrl ?? (loaded?.mediaKey === mediaKey ? loaded?.url : undefined);
}
