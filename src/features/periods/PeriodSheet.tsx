import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Divider} from '../../components/Card';
import {Chip, ChipRow} from '../../components/Chip';
import {DateField} from '../../components/form/DateField';
import {BottomSheet} from '../../components/overlay/BottomSheet';
import {Text} from '../../components/Text';
import {useToday} from '../../hooks/useToday';
import {getDateRange, PRESET_LABELS, type Period, type PeriodPreset} from './period';

const PRESETS = Object.keys(PRESET_LABELS) as PeriodPreset[];

interface PeriodSheetProps {
  visible: boolean;
  title: string;
  value: Period;
  onChange(period: Period): void;
  onClose(): void;
}

function DateRangeForm({value, onChange}: Pick<PeriodSheetProps, 'value' | 'onChange'>): ReactElement {
  const today = useToday();
  const [range, setRange] = useState(() => getDateRange(value, today));
  const {from, to} = range;
  const isReversed = from !== undefined && to !== undefined && from > to;
  return (
    <View className="gap-3">
      <Text role="heading" variant="section">
        Or choose the dates
      </Text>
      <DateField
        label="From"
        placeholder="The beginning"
        value={from ?? null}
        maximumDate={today}
        onChange={date => setRange({to, from: date})}
        onClear={() => setRange({to})}
      />
      <DateField
        label="To"
        placeholder="Today"
        value={to ?? null}
        maximumDate={today}
        error={isReversed ? 'Choose a date on or after the first one.' : undefined}
        onChange={date => setRange({from, to: date})}
        onClear={() => setRange({from})}
      />
      <Button
        label="Apply dates"
        disabled={isReversed}
        onPress={() => onChange(from || to ? range : 'allTime')}
      />
    </View>
  );
}

/** Closes itself after a choice. */
export function PeriodSheet({value, onChange, ...sheetProps}: PeriodSheetProps): ReactElement {
  function choosePeriod(period: Period): void {
    sheetProps.onClose();
    onChange(period);
  }

  return (
    <BottomSheet {...sheetProps}>
      <ChipRow isWrapping>
        {PRESETS.map(preset => (
          <Chip
            key={preset}
            label={PRESET_LABELS[preset]}
            isSelected={preset === value}
            onPress={() => choosePeriod(preset)}
          />
        ))}
      </ChipRow>
      <Divider />
      <DateRangeForm value={value} onChange={choosePeriod} />
    </BottomSheet>
  );
}
