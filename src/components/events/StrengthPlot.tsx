import Svg, { Circle, G, Line, Path, Polyline, Text, type TextProps } from 'react-native-svg';

import { createLinearScale, getExtent, listAxisTicks } from './chartScales';
import { describeMinimumStrength, type StrengthResult } from '../../domain/events/strengthHistory';
import { formatDate } from '../../domain/format';
import { theme } from '../../theme/theme';

const HEIGHT = 200;
const PLOT_TOP = 8;
const PLOT_BOTTOM = HEIGHT - 32;
const DATE_BASELINE = HEIGHT - 4;
/** Keeps the first and last markers clear of the plot's edges. */
const MARKER_INSET = 12;
const LABEL_CHARACTER_WIDTH = 7;
const MAX_LARGE_MARKER_COUNT = 20;

interface LabelProps extends Pick<TextProps, 'textAnchor' | 'fontFamily' | 'fill' | 'children'> {
  x: number;
  y: number;
}

function Label(props: LabelProps) {
  const { fontFamily, fontSize } = theme.font.caption;
  return (
    <Text fontFamily={fontFamily} fontSize={fontSize} fill={theme.color.textSecondary} {...props} />
  );
}

interface MarkerProps {
  x: number;
  y: number;
  radius: number;
  isFailure: boolean;
}

function Marker({ x, y, radius, isFailure }: MarkerProps) {
  if (!isFailure) return <Circle cx={x} cy={y} r={radius} fill={theme.color.accent} />;
  const [left, right, top, bottom] = [x - radius, x + radius, y - radius, y + radius];
  return (
    <Path
      d={`M${left} ${top}L${right} ${bottom}M${left} ${bottom}L${right} ${top}`}
      stroke={theme.color.danger}
      strokeWidth={radius * 0.6}
      strokeLinecap="round"
    />
  );
}

interface StrengthPlotProps {
  /** Oldest first, and not empty. */
  results: readonly StrengthResult[];
  minimumStrengthKg: number;
  width: number;
}

export function StrengthPlot({ results, minimumStrengthKg, width }: StrengthPlotProps) {
  const hasMinimum = minimumStrengthKg > 0;
  const strengths = results.map(({ strengthKg }) => strengthKg);
  const ticks = listAxisTicks(hasMinimum ? [...strengths, minimumStrengthKg] : strengths);
  const tickLabelWidth = `${Math.max(...ticks)} kg`.length * LABEL_CHARACTER_WIDTH;
  const plotLeft = tickLabelWidth + theme.space.sm;

  const timeExtent = getExtent(results.map(({ at }) => Date.parse(at)));
  const [firstDate, lastDate] = timeExtent.map(formatDate);
  const getX = createLinearScale(timeExtent, [plotLeft + MARKER_INSET, width - MARKER_INSET]);
  const getY = createLinearScale(getExtent(ticks), [PLOT_BOTTOM, PLOT_TOP]);
  const getLineProps = (strengthKg: number) => {
    const y = getY(strengthKg);
    return { x1: plotLeft, x2: width, y1: y, y2: y };
  };
  const markers = results.map(({ at, strengthKg, isFailure }) => ({
    x: getX(Date.parse(at)),
    y: getY(strengthKg),
    radius: results.length > MAX_LARGE_MARKER_COUNT ? 3 : 5,
    isFailure,
  }));
  const latest = results.at(-1);

  return (
    <Svg width="100%" height={HEIGHT}>
      {ticks.map((tick) => (
        <G key={tick}>
          <Line {...getLineProps(tick)} stroke={theme.color.track} />
          <Label x={tickLabelWidth} y={getY(tick) + 4} textAnchor="end">
            {`${tick} kg`}
          </Label>
        </G>
      ))}
      {hasMinimum && (
        <G>
          <Line
            {...getLineProps(minimumStrengthKg)}
            stroke={theme.color.danger}
            strokeWidth={1.5}
            strokeDasharray="6 4"
          />
          <Label
            x={plotLeft + MARKER_INSET * 2}
            y={getY(minimumStrengthKg) + 15}
            fill={theme.color.danger}
          >
            {describeMinimumStrength(minimumStrengthKg)}
          </Label>
        </G>
      )}
      <Polyline
        points={markers.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={theme.color.inputBorder}
        strokeWidth={1.5}
      />
      {markers.map((marker, index) => (
        <Marker key={index} {...marker} />
      ))}
      {latest && (
        <Label
          x={getX(Date.parse(latest.at)) + MARKER_INSET}
          y={getY(latest.strengthKg) + (latest.isFailure ? 20 : -10)}
          textAnchor="end"
          fontFamily={theme.font.smallBold.fontFamily}
          fill={latest.isFailure ? theme.color.danger : theme.color.text}
        >
          {`${latest.strengthKg} kg`}
        </Label>
      )}
      {firstDate === lastDate ? (
        <Label x={(plotLeft + width) / 2} y={DATE_BASELINE} textAnchor="middle">
          {firstDate}
        </Label>
      ) : (
        <G>
          <Label x={plotLeft} y={DATE_BASELINE}>
            {firstDate}
          </Label>
          <Label x={width} y={DATE_BASELINE} textAnchor="end">
            {lastDate}
          </Label>
        </G>
      )}
    </Svg>
  );
}
