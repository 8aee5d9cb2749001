import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {BarChart, type stackDataItem} from 'react-native-gifted-charts';
import {Decimal} from '../../domain';
import {useFormatters} from '../../hooks/useFormatters';
import {useTheme} from '../../theme/ThemeContext';
import {getTickValues, getValueAxis, sampleEvenly} from './axes';
import {BARE_CHART_PROPS, ChartFrame, PLOT_HEIGHT, type AxisLabel} from './ChartFrame';

const MAX_BAR_WIDTH = 44;
const BAR_WIDTH_RATIO = 0.66;
const MAX_BAR_RADIUS = 6;
/** Up to this count every bar has a label, truncated to no less than MIN_LABEL_LENGTH; otherwise labels are skipped. */
const MAX_FULLY_LABELLED_BAR_COUNT = 6;
const MIN_LABEL_LENGTH = 4;
const MAX_LABEL_LENGTH = 8;
/** gifted-charts needs a section above the x axis, also when no total is positive. */
const MIN_AXIS_MAXIMUM = '1';

export interface SpendBar {
  key: string;
  /** The short text below the bar. */
  label: string;
  /** The full name for screen readers. Defaults to label. */
  name?: string;
  /** Decimal strings. topValue is the lighter part, such as tax, and adds to value. */
  value: string;
  topValue?: string;
}

interface SpendBarChartProps {
  bars: readonly SpendBar[];
  selectedKey?: string | null;
  onBarPress?(bar: SpendBar): void;
}

function getTotal({value, topValue = '0'}: SpendBar): Decimal {
  return new Decimal(value).plus(topValue);
}

/** Parts of opposite signs are drawn as one, so that a bar always ends at its total. */
function getParts(bar: SpendBar): Decimal[] {
  const {value, topValue = '0'} = bar;
  return new Decimal(value).times(topValue).gt(0)
    ? [new Decimal(value), new Decimal(topValue)]
    : [getTotal(bar)];
}

/** Renders nothing when bars is empty. */
export function SpendBarChart({bars, selectedKey, onBarPress}: SpendBarChartProps): ReactElement | null {
  const {formatMoney, formatCompactMoney, formatCount} = useFormatters();
  const {colors} = useTheme();
  if (bars.length === 0) return null;

  const axis = getValueAxis(['0', MIN_AXIS_MAXIMUM, ...bars.map(getTotal)]);
  const stepHeight = PLOT_HEIGHT / (axis.lastTickIndex - axis.firstTickIndex);
  const highestBar = bars.reduce((highest, bar) => (getTotal(bar).gt(getTotal(highest)) ? bar : highest));
  const describeBar = (bar: SpendBar): string => `${bar.name ?? bar.label}, ${formatMoney(getTotal(bar))}`;

  function getBarLabels(plotWidth: number, characterWidth: number): AxisLabel[] {
    const slotWidth = plotWidth / bars.length;
    const labels = bars.map(({label}, index) => ({
      text: label,
      centerX: (index + 0.5) * slotWidth,
      width: slotWidth,
    }));
    const isSlotReadable = slotWidth >= MIN_LABEL_LENGTH * characterWidth;
    if (bars.length <= MAX_FULLY_LABELLED_BAR_COUNT && isSlotReadable) return labels;
    const width =
      (Math.min(MAX_LABEL_LENGTH, Math.max(...bars.map(({label}) => label.length))) + 1) * characterWidth;
    return sampleEvenly(labels, Math.floor(plotWidth / width)).map(label => ({...label, width}));
  }

  function createStack(bar: SpendBar, radius: number): stackDataItem {
    const parts = getParts(bar);
    const baseColor = bar.key === selectedKey ? colors['accent-strong'] : colors.accent;
    const endRadii = getTotal(bar).isNegative()
      ? {borderBottomLeftRadius: radius, borderBottomRightRadius: radius}
      : {borderTopLeftRadius: radius, borderTopRightRadius: radius};
    return {
      stacks: parts.map((part, index) => ({
        value: part.dividedBy(axis.step).toNumber(),
        color: index === 0 ? baseColor : colors['accent-soft'],
        ...(index === parts.length - 1 && endRadii),
      })),
    };
  }

  function renderBars(plotWidth: number): ReactElement {
    const slotWidth = plotWidth / bars.length;
    const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * BAR_WIDTH_RATIO);
    return (
      <View style={{marginLeft: (slotWidth - barWidth) / 2}}>
        <BarChart
          {...BARE_CHART_PROPS}
          disablePress
          stackData={bars.map(bar => createStack(bar, Math.min(MAX_BAR_RADIUS, barWidth / 3)))}
          width={plotWidth}
          barWidth={barWidth}
          spacing={slotWidth - barWidth}
          stepValue={1}
          stepHeight={stepHeight}
          negativeStepValue={1}
          negativeStepHeight={stepHeight}
          maxValue={axis.lastTickIndex}
          noOfSections={axis.lastTickIndex}
          noOfSectionsBelowXAxis={-axis.firstTickIndex}
        />
      </View>
    );
  }

  return (
    <ChartFrame
      summary={`Spend chart with ${formatCount(bars.length, 'bar')}. Highest: ${describeBar(highestBar)}.`}
      valueLabels={getTickValues(axis).map(formatCompactMoney)}
      getCategoryLabels={getBarLabels}
      renderMarks={renderBars}
      controls={
        onBarPress &&
        bars.map(bar => (
          <Pressable
            key={bar.key}
            role="button"
            aria-label={describeBar(bar)}
            aria-selected={bar.key === selectedKey}
            onPress={() => onBarPress(bar)}
            className="flex-1 rounded-lg active:bg-highlight"
          />
        ))
      }
    />
  );
}
