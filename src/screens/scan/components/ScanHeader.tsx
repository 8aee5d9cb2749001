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

function formatTitle(pageCount: number, hasCamera: boolean): string {
  if (hasCamera && pageCount < MAX_PAGE_COUNT) return `Page ${pageCount + 1} of up to ${MAX_PAGE_COUNT}`;
  return pageCount === 0 ? 'Scan an invoice' : `${pageCount} of ${MAX_PAGE_COUNT} pages`;
}

export function ScanHeader({pageCount, torch, onClose}: ScanHeaderProps): ReactElement {
  return (
    <FullScreenHeader title={formatTitle(pageCount, torch !== undefined)} onClose={onClose}>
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
