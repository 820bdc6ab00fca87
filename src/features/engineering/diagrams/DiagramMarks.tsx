import { createContext, use, type ReactElement } from 'react';
import { G, Path, Rect, Text as SvgText } from 'react-native-svg';

import { getQuantity, type QuantityId } from '../../../domain/engineering/quantities';
import type { ColorName } from '../../../ui/theme/colors';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { FONT_FAMILY } from '../../../ui/theme/typography';

type Point = [x: number, y: number];

const SYMBOL_FONT_SIZE = 12;
const SYMBOL_HEIGHT = 18;
const SYMBOL_CHARACTER_WIDTH = 8;
const DASH_PATTERN = [3, 3];

/** The quantity that the diagram highlights. */
export const DiagramTargetContext = createContext<QuantityId | undefined>(undefined);

/** An outlined part. Without `fill` it is a line. */
export function Shape({ path, fill }: { path: string; fill?: ColorName }): ReactElement {
  const { colors } = useTheme();
  return (
    <Path d={path} stroke={colors.text} strokeWidth={1.6} fill={fill ? colors[fill] : 'none'} />
  );
}

/** A thin line for a dimension, an axis or hatching. */
export function Guide({ path, isDashed }: { path: string; isDashed?: boolean }): ReactElement {
  const { colors } = useTheme();
  const dashPattern = isDashed ? DASH_PATTERN : undefined;
  return <Path d={path} stroke={colors.textMuted} strokeDasharray={dashPattern} fill="none" />;
}

interface ArrowProps {
  from: Point;
  /** The control point of a curved arrow. */
  via?: Point;
  to: Point;
  color?: ColorName;
}

/** A load, a motion or a flow of heat. */
export function Arrow({ from, via = from, to, color = 'orange' }: ArrowProps): ReactElement {
  const { colors } = useTheme();
  const angleDegrees = (Math.atan2(to[1] - via[1], to[0] - via[0]) * 180) / Math.PI;
  return (
    <G stroke={colors[color]} strokeWidth={1.8} fill="none">
      <Path d={`M${from} Q${via} ${to}`} />
      <Path d="M-4.5 -3.5 L0 0 L-4.5 3.5" transform={`translate(${to}) rotate(${angleDegrees})`} />
    </G>
  );
}

/** A quantity's symbol, centred on `at`. */
export function SymbolLabel({
  quantityId,
  at: [x, y],
}: {
  quantityId: QuantityId;
  at: Point;
}): ReactElement {
  const { colors } = useTheme();
  const isTarget = use(DiagramTargetContext) === quantityId;
  const { symbol } = getQuantity(quantityId);
  const width = SYMBOL_HEIGHT + (symbol.length - 1) * SYMBOL_CHARACTER_WIDTH;
  return (
    <G>
      {isTarget && (
        <Rect
          x={x - width / 2}
          y={y - SYMBOL_HEIGHT / 2}
          width={width}
          height={SYMBOL_HEIGHT}
          rx={SYMBOL_HEIGHT / 2}
          fill={colors.accent}
        />
      )}
      <SvgText
        x={x}
        y={y + SYMBOL_FONT_SIZE / 3}
        textAnchor="middle"
        fontFamily={FONT_FAMILY}
        fontSize={SYMBOL_FONT_SIZE}
        fontWeight="600"
        fill={isTarget ? colors.onAccent : colors.text}
      >
        {symbol}
      </SvgText>
    </G>
  );
}

export function createCirclePath([x, y]: Point, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y} ${arc} ${2 * radius} 0 ${arc} ${-2 * radius} 0 Z`;
}
