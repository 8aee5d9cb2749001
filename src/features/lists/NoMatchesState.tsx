import type {ReactElement} from 'react';
import {EmptyState} from '../../components/EmptyState';

interface NoMatchesStateProps {
  search: string;
  /** The plural of what is listed, such as "suppliers". */
  noun: string;
  onClear(): void;
}

export function NoMatchesState({search, noun, onClear}: NoMatchesStateProps): ReactElement {
  const searchText = search.trim();
  return (
    <EmptyState
      illustration="noResults"
      title={`No ${noun} match`}
      message={searchText ? `Nothing was found for “${searchText}”.` : 'Try other filters.'}
      action={{label: `Show all ${noun}`, variant: 'secondary', onPress: onClear}}
    />
  );
}
