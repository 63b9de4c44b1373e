import { useMapPrefetch } from '@viewmodels/decisionMaps/MapPrefetchViewModel';
import { useBundlePrefetch } from '@viewmodels/prefetch/BundlePrefetchViewModel';

/** A component of its own, so that its updates do not render the navigator again. */
export default function Prefetcher(): null {
  useBundlePrefetch();
  useMapPrefetch();
  return null;
}
