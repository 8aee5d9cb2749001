import type {ReactElement} from 'react';
import {LineChart} from 'react-native-gifted-charts';
import {Decimal} from '../../domain';
import {useFormatters} from '../../hooks/useFormatters';
import type {Formatters} from '../../utils/formatters';
import {getTickValues, getTimeAxis, getValueAxis, sampleEvenly} from './axes';
import {BARE_CHART_PROPS, ChartFrame, PLOT_HEIGHT, type AxisLabel} from './ChartFrame';

const HORIZONTAL_INSET = 14;
const POINT_RADIUS = 3.5;
/** Room for a point on the bottom rule. */
const BOTTOM_OVERFLOW = 8;
/** A longer series marks only its last point. */
const MAX_MARKED_POINT_COUNT = 16;

export interface PriceSeries {
  label: string;
  color: string;
  /** Oldest first. date is YYYY-MM-DD, and price is a decimal string. */
  points: readonly {date: string; price: string}[];
}

function describeSeries({label, points}: PriceSeries, {formatUnitPrice, formatDate}: Formatters): string {
  const endpoints = points.filter((_, index) => index === 0 || index === points.length - 1);
  return `${label}: ${endpoints.map(({date, price}) => `${formatUnitPrice(price)} on ${formatDate(date)}`).join(' to ')}.`;
}

/** x is proportional to time, and y is fitted to the prices. Renders nothing when there are no points. */
export function PriceLineChart({series}: {series: readonly PriceSeries[]}): ReactElement | null {
  const formatters = useFormatters();
  const plottedSeries = series.filter(({points}) => points.length > 0);
  const allPoints = plottedSeries.flatMap(({points}) => points);
  const dates = allPoints.map(({date}) => date).sort();
  const startDate = dates[0];
  const endDate = dates[dates.length - 1];
  if (startDate === undefined || endDate === undefined) return null;

  const valueAxis = getValueAxis(allPoints.map(({price}) => price));
  const sectionCount = valueAxis.lastTickIndex - valueAxis.firstTickIndex;
  const timeAxis = getTimeAxis(startDate, endDate);
  const getX = (date: string, plotWidth: number): number =>
    HORIZONTAL_INSET + timeAxis.getFraction(date) * (plotWidth - 2 * HORIZONTAL_INSET);

  const getHeight = (price: string): number =>
    (new Decimal(price).dividedBy(valueAxis.step).minus(valueAxis.firstTickIndex).toNumber() / sectionCount) *
    PLOT_HEIGHT;

  function getDateLabels(plotWidth: number, characterWidth: number): AxisLabel[] {
    const formatTick = {
      day: formatters.formatDayAndMonth,
      month: formatters.formatShortMonth,
      monthAndYear: formatters.formatShortMonthAndYear,
    }[timeAxis.tickUnit];
    const width = (Math.max(...timeAxis.tickDates.map(date => formatTick(date).length)) + 1) * characterWidth;
    return sampleEvenly(timeAxis.tickDates, Math.floor(plotWidth / (width + characterWidth))).map(date => ({
      text: formatTick(date),
      centerX: getX(date, plotWidth),
      width,
    }));
  }

  function renderLines(plotWidth: number): ReactElement {
    const dataSet = plottedSeries.map(({color, points}) => ({
      color,
      thickness: 2.5,
      dataPointsColor: color,
      dataPointsRadius: POINT_RADIUS,
      data: points.map(({date, price}, index) => ({
        x: getX(date, plotWidth),
        // The default label is the x coordinate.
        label: ' ',
        value: getHeight(price) + BOTTOM_OVERFLOW,
        hideDataPoint: points.length > MAX_MARKED_POINT_COUNT && index < points.length - 1,
      })),
    }));
    return (
      <LineChart
        {...BARE_CHART_PROPS}
        dataSet={dataSet}
        width={plotWidth}
        height={PLOT_HEIGHT + BOTTOM_OVERFLOW}
        maxValue={PLOT_HEIGHT + BOTTOM_OVERFLOW}
        spacing={plotWidth}
        xOffset={0}
        xScale={1}
      />
    );
  }

  return (
    <ChartFrame
      summary={`Price chart. ${plottedSeries.map(item => describeSeries(item, formatters)).join(' ')}`}
      valueLabels={getTickValues(valueAxis).map(formatters.formatMoney)}
      getCategoryLabels={getDateLabels}
      renderMarks={renderLines}
    />
  );
}
