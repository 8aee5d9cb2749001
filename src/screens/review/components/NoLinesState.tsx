import type {ReactElement} from 'react';
import {EmptyState} from '../../../components/EmptyState';
import {IconTile} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';

interface NoLinesStateProps {
  /** True when the list is empty only because no line is flagged. */
  hasLines: boolean;
  onShowAll(): void;
  onAddLine(): void;
}

export function NoLinesState({hasLines, onShowAll, onAddLine}: NoLinesStateProps): ReactElement {
  if (hasLines) {
    return (
      <EmptyState
        isCompact
        illustration="synced"
        title="Nothing left to check"
        secondaryAction={{label: 'Show all lines', onPress: onShowAll}}
      />
    );
  }
  return (
    <ListRow
      aria-label="Add line"
      title="Add line"
      titleTone="primary"
      subtitle="Product, quantity and price"
      leading={<IconTile icon="add" />}
      outline="primary"
      onPress={onAddLine}
    />
  );
}
