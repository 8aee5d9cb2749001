import {useState, type ReactElement, type ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import {useTheme} from '../../theme/ThemeContext';
import {MAX_COMPACT_FONT_SCALE} from '../../theme/typography';
import {Text} from '../Text';

export const PLOT_HEIGHT = 160;
/** The mean width of a character of an axis label, at the default text size. */
const LABEL_CHARACTER_WIDTH = 7;
const LABEL_HEIGHT = 16;
/** How far a label may extend into the padding of the card. */
const MAX_LABEL_OVERFLOW = 20;
const LABEL_GAP = 8;
const VALUE_LABEL_GAP = 12;
/** Room for a point on the top rule. */
const TOP_OVERFLOW = 10;
/** The screen and card padding around a chart; estimates the width until the first layout. */
const ESTIMATED_MARGIN = 66;

/** Makes a gifted-charts chart draw only its marks, which ChartFrame lays over its own axes. */
export const BARE_CHART_PROPS = {
  hideAxesAndRules: true,
  disableScroll: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  xAxisThickness: 0,
  yAxisExtraHeight: TOP_OVERFLOW,
  initialSpacing: 0,
  endSpacing: 0,
};

export interface AxisLabel {
  text: string;
  centerX: number;
  width: number;
}

interface ChartFrameProps {
  summary: string;
  /** From the bottom of the plot to its top. */
  valueLabels: readonly string[];
  getCategoryLabels(plotWidth: number, characterWidth: number): AxisLabel[];
  renderMarks(plotWidth: number): ReactNode;
  /** Touch targets over the plot. Unlike the marks, screen readers reach them. */
  controls?: ReactNode;
}

/** Draws the axes, because gifted-charts can label only data points, and not positions on a time axis. */
export function ChartFrame({
  summary,
  valueLabels,
  getCategoryLabels,
  renderMarks,
  controls,
}: ChartFrameProps): ReactElement {
  const {colors} = useTheme();
  const {width: windowWidth, fontScale} = useWindowDimensions();
  const labelScale = Math.min(fontScale, MAX_COMPACT_FONT_SCALE);
  const characterWidth = LABEL_CHARACTER_WIDTH * labelScale;
  const labelHeight = LABEL_HEIGHT * labelScale;
  const [width, setWidth] = useState(windowWidth - ESTIMATED_MARGIN);
  const axisWidth = Math.max(...valueLabels.map(label => label.length)) * characterWidth + VALUE_LABEL_GAP;
  const plotWidth = width - axisWidth;
  const getTickY = (index: number): number => PLOT_HEIGHT * (1 - index / (valueLabels.length - 1));
  const plotStyle = {left: axisWidth, width: plotWidth, height: PLOT_HEIGHT};

  return (
    // A hidden screen reports a width of 0.
    <View className="mt-3" onLayout={({nativeEvent: {layout}}) => layout.width > 0 && setWidth(layout.width)}>
      <View
        accessible
        role="img"
        aria-label={summary}
        style={{height: PLOT_HEIGHT + LABEL_GAP + labelHeight}}>
        {valueLabels.map((label, index) => (
          <Text
            key={index}
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            className="absolute"
            style={{top: getTickY(index) - labelHeight / 2}}>
            {label}
          </Text>
        ))}
        <View pointerEvents="none" className="absolute" style={plotStyle}>
          <Svg width={plotWidth} height={PLOT_HEIGHT + 1}>
            {valueLabels.map((_, index) => (
              <Line
                key={index}
                x1={0}
                x2={plotWidth}
                y1={getTickY(index) + 0.5}
                y2={getTickY(index) + 0.5}
                stroke={colors.border}
                strokeDasharray="3 4"
              />
            ))}
          </Svg>
          <View className="absolute w-full" style={{top: -TOP_OVERFLOW}}>
            {renderMarks(plotWidth)}
          </View>
          {getCategoryLabels(plotWidth, characterWidth)
            .filter(label => label.centerX + label.width / 2 <= plotWidth + MAX_LABEL_OVERFLOW)
            .map(label => (
              <Text
                key={label.centerX}
                variant="caption"
                tone="muted"
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                numberOfLines={1}
                className="absolute text-center"
                style={{
                  top: PLOT_HEIGHT + LABEL_GAP,
                  left: label.centerX - label.width / 2,
                  width: label.width,
                }}>
                {label.text}
              </Text>
            ))}
        </View>
      </View>
      {controls ? (
        <View className="absolute flex-row" style={plotStyle}>
          {controls}
        </View>
      ) : null}
    </View>
  );
}
