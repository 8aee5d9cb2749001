import type {ReactElement} from 'react';
import {FullScreenHeader} from '../../../components/FullScreenHeader';
import {IconButton} from '../../../components/IconButton';
import {MAX_PAGE_COUNT} from '../../../domain';

interface ScanHeaderProps {
  pageCount: number;
  /** Undefined while there is no camera. */
  torch: {isOn: boolean; onChange(isOn: boolean): void} | undefined;
  onClose(): void;
}

export function ScanHeader({pageCount, torch, onClose}: ScanHeaderProps): ReactElement {
  const title =
    pageCount < MAX_PAGE_COUNT
      ? `Page ${pageCount + 1} of up to ${MAX_PAGE_COUNT}`
      : `${pageCount} of ${MAX_PAGE_COUNT} pages`;
  return (
    <FullScreenHeader title={title} onClose={onClose}>
      {torch && (
        <IconButton
          icon={torch.isOn ? 'flash' : 'flash-outline'}
          label={torch.isOn ? 'Turn torch off' : 'Turn torch on'}
          tone={torch.isOn ? 'warning-line' : 'on-fill'}
          onPress={() => torch.onChange(!torch.isOn)}
        />
      )}
    </FullScreenHeader>
  );
}
