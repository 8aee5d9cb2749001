import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Chip} from '../../../components/Chip';
import {SectionHeader} from '../../../components/SectionHeader';
import {formatCount} from '../../../utils/formatCount';

interface LineFilterBarProps {
  lineCount: number;
  flaggedLineCount: number;
  isFlaggedOnly: boolean;
  onFlaggedOnlyChange(isFlaggedOnly: boolean): void;
  onAddLine(): void;
}

export function LineFilterBar({
  lineCount,
  flaggedLineCount,
  isFlaggedOnly,
  onFlaggedOnlyChange,
  onAddLine,
}: LineFilterBarProps): ReactElement {
  if (flaggedLineCount === 0 && !isFlaggedOnly) {
    return (
      <SectionHeader
        title={formatCount(lineCount, 'line')}
        action={{label: 'Add line', icon: 'add', onPress: onAddLine}}
      />
    );
  }
  return (
    <View className="-my-1.5 flex-row flex-wrap items-center gap-x-2">
      <Chip
        label={`All ${lineCount}`}
        isSelected={!isFlaggedOnly}
        onPress={() => onFlaggedOnlyChange(false)}
      />
      <Chip
        label={`To check ${flaggedLineCount}`}
        isSelected={isFlaggedOnly}
        onPress={() => onFlaggedOnlyChange(true)}
      />
      <Button
        variant="text"
        size="small"
        icon="add"
        label="Add line"
        className="ml-auto"
        onPress={onAddLine}
      />
    </View>
  );
}
