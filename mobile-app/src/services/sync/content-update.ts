import { parseBundle } from '@pista-b/core/bundle-schema';
import type { ApiClient } from '../api/api-client';
import type { BundleShelf } from '../storage/bundle-shelf';

/**
 * Shelves the server's bundle if it is newer, to be used from the next start so that nothing
 * changes under an open screen. A broken one rejects, and leaves the shelf as it was.
 */
export async function fetchNewerBundle(api: ApiClient, shelf: BundleShelf, inUse: number) {
  const offered = await api.contentVersion();
  if (!offered.ok || offered.data.version <= inUse) return;
  const download = await api.contentBundle();
  if (!download.ok) return;
  const bundle = parseBundle(download.data);
  if (bundle.version > inUse) await shelf.put(bundle);
}
