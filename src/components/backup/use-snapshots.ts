import { useEffect, useState } from 'react';

import { useServices } from '@/components/services-context';
import {
  listSnapshots,
  subscribeToSnapshots,
  type Snapshot,
} from '@/lib/import-export/routy/snapshot-directory';

/** `snapshots` is undefined until the directory has been listed. */
export function useSnapshots() {
  const directory = useServices().files.snapshots;
  const [listing, setListing] = useState<{ snapshots?: Snapshot[]; hasFailed?: boolean }>({});
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    function refreshListing() {
      listSnapshots(directory).then(
        (snapshots) => setListing({ snapshots }),
        () => setListing({ hasFailed: true }),
      );
    }
    refreshListing();
    return subscribeToSnapshots(refreshListing);
  }, [directory, retryCount]);

  return { ...listing, retry: () => setRetryCount(retryCount + 1) };
}
