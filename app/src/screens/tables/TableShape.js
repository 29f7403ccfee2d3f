import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { colors } from '../../styles/tokens';

export const TABLE_LOOKS = {
  free: { fill: 'surface', edge: 'success', seat: 'successTint', ink: 'text', soft: 'successText' },
  occupied: { fill: 'accent', edge: 'accentPressed', seat: 'accentBorder', ink: 'inverse', soft: 'inverse' },
  billRequested: { fill: 'warningTint', edge: 'warning', seat: 'warning', ink: 'text', soft: 'warningText' },
};

const MOST_SEATS = 8;
const SEAT_LENGTH = 12;

/** Strokes around a 100-unit square: the long sides fill first, and the ends from the seventh seat. */
function seatsPath(seats) {
  const count = Math.min(seats, MOST_SEATS);
  const alongSides = Math.min(count, 6);
  const side = (y, total) =>
    Array.from(
      { length: total },
      (_, index) => `M${50 + (index - (total - 1) / 2) * 23 - SEAT_LENGTH / 2} ${y}h${SEAT_LENGTH}`,
    );
  const ends = [5, 95]
    .slice(0, count - alongSides)
    .map((x) => `M${x} ${50 - SEAT_LENGTH / 2}v${SEAT_LENGTH}`);
  return [...side(9, Math.ceil(alongSides / 2)), ...side(91, Math.floor(alongSides / 2)), ...ends].join('');
}

export const TableShape = memo(({ seats, status, label }) => {
  const look = TABLE_LOOKS[status];
  const isRound = seats <= 2;
  const width = isRound ? 70 : 78;
  return (
    <Svg
      role="img"
      aria-label={label}
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      style={[StyleSheet.absoluteFill, styles.backdrop]}
    >
      <Path d={seatsPath(seats)} stroke={colors[look.seat]} strokeWidth={6} strokeLinecap="round" />
      <Rect
        x={50 - width / 2}
        y={15}
        width={width}
        height={70}
        rx={isRound ? 35 : 9}
        fill={colors[look.fill]}
        stroke={colors[look.edge]}
        strokeWidth={1.25}
      />
    </Svg>
  );
});

const styles = StyleSheet.create({
  backdrop: { zIndex: -1 },
});
