import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {getPackOffer} from '../../../features/invoiceDrafts/draftChecks';
import type {LineEdit} from '../../../features/invoiceDrafts/draftEdits';
import type {DraftLine} from '../../../features/invoiceDrafts/invoiceDraft';
import {acceptPack} from '../../../features/invoiceDrafts/lineEdits';
import {formatPackInput} from '../../../features/invoiceDrafts/lineText';
import {useFormatters} from '../../../hooks/useFormatters';

interface AcceptPackButtonProps {
  line: DraftLine;
  className?: string;
  onEdit(edit: LineEdit): void;
}

/** Offers the printed pack size while the line needs one. */
export function AcceptPackButton({line, className = '', onEdit}: AcceptPackButtonProps): ReactElement | null {
  const formatters = useFormatters();
  const pack = getPackOffer(line);
  if (!pack) return null;
  const packText = formatPackInput(pack, formatters);
  return (
    <View className={`flex-row ${className}`}>
      <Button
        variant="secondary"
        size="small"
        className="shrink"
        icon="checkmark"
        label={`Each ${line.unit} holds ${packText}`}
        onPress={() => onEdit(current => acceptPack(current, pack, packText))}
      />
    </View>
  );
}
