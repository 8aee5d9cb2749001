import type {ReactElement} from 'react';
import {EmptyState} from './EmptyState';

interface ErrorStateProps {
  message: string;
  onRetry(): void;
  title?: string;
  isOffline?: boolean;
  isCompact?: boolean;
}

export function ErrorState({
  message,
  onRetry,
  isOffline = false,
  title = isOffline ? 'You’re offline' : 'That didn’t load',
  isCompact,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      illustration={isOffline ? 'offline' : 'error'}
      title={title}
      message={message}
      isCompact={isCompact}
      action={{
        label: 'Retry',
        icon: 'refresh',
        variant: 'secondary',
        onPress: onRetry,
      }}
    />
  );
}
