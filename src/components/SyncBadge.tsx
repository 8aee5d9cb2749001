import type {ReactElement} from 'react';
import {Badge} from './Badge';

/** Marks a record that the server has not accepted. Renders nothing when syncState is undefined. */
export function SyncBadge({syncState}: {syncState?: 'pending' | 'rejected'}): ReactElement | null {
  if (syncState === 'rejected') return <Badge tone="danger" icon="alert-circle" label="Not saved" />;
  return syncState === 'pending' ? <Badge icon="cloud-upload-outline" label="Not synced" /> : null;
}
