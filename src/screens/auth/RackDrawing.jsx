import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useColors } from '../../theme/index.js';

const MIN_LEGIBLE_HEIGHT = 64;
const UPPER_SHELF_Y = 70;
const LOWER_SHELF_Y = 164;
const UPRIGHT_XS = [0, 140, 334];
const SHELF_LABEL_XS = [62, 229];

const CARTONS = [
  { x: 16, shelfY: UPPER_SHELF_Y, width: 62, height: 50 },
  { x: 84, shelfY: UPPER_SHELF_Y, width: 44, height: 34 },
  { x: 232, shelfY: UPPER_SHELF_Y, width: 40, height: 56 },
  { x: 278, shelfY: UPPER_SHELF_Y, width: 46, height: 40 },
  { x: 88, shelfY: LOWER_SHELF_Y, width: 42, height: 58 },
  { x: 284, shelfY: LOWER_SHELF_Y, width: 40, height: 38 },
];

function Carton({ x, shelfY, width, height }) {
  const colors = useColors();
  const y = shelfY - height;
  return (
    <G>
      <Rect
        x={x}
        y={y}
        width={width}
        height={height}
        rx={3}
        fill={colors.onHeaderMuted}
        opacity={0.2}
      />
      <Rect
        x={x + width / 2 - 4}
        y={y}
        width={8}
        height={13}
        fill={colors.onHeaderMuted}
        opacity={0.3}
      />
      <Rect x={x + 6} y={shelfY - 13} width={14} height={7} rx={1} fill={colors.onHeaderMuted} />
    </G>
  );
}

function Tote({ x, shelfY }) {
  const colors = useColors();
  return (
    <G>
      <Path
        d={`M${x + 3} ${shelfY - 27}h58l-5 27h-48z`}
        fill={colors.onHeaderMuted}
        opacity={0.28}
      />
      <Rect
        x={x}
        y={shelfY - 33}
        width={64}
        height={6}
        rx={2}
        fill={colors.onHeaderMuted}
        opacity={0.45}
      />
      <Rect x={x + 22} y={shelfY - 21} width={20} height={5} rx={2.5} fill={colors.header} />
    </G>
  );
}

function ScannedCarton() {
  const colors = useColors();
  const stroke = { fill: 'none', strokeWidth: 3, strokeLinecap: 'round', strokeLinejoin: 'round' };
  return (
    <G>
      <Rect x={172} y={104} width={82} height={60} rx={3} fill={colors.accent} />
      <Rect x={208} y={104} width={10} height={16} fill={colors.paper} opacity={0.45} />
      <Rect x={192} y={130} width={42} height={24} rx={2} fill={colors.paper} />
      <Path
        d="M197 135h3v14h-3zm5 0h1.5v14h-1.5zm4 0h4v14h-4zm6 0h1.5v14h-1.5zm3.5 0h2.5v14h-2.5zm5.5 0h1.5v14h-1.5zm4 0h4v14h-4z"
        fill={colors.header}
      />
      <Path d="M162 108v-14h14M162 142v14h4M264 142v14h-4" stroke={colors.onHeader} {...stroke} />
      <Circle
        cx={256}
        cy={102}
        r={15}
        fill={colors.aimGood}
        stroke={colors.header}
        strokeWidth={3}
      />
      <Path d="M250 102.5l4.5 4.5l8 -9" stroke={colors.header} {...stroke} />
    </G>
  );
}

function Racking() {
  const colors = useColors();
  return (
    <G fill={colors.slate}>
      {UPRIGHT_XS.map(x => (
        <Rect key={x} x={x} width={6} height={200} rx={2} />
      ))}
      {[UPPER_SHELF_Y, LOWER_SHELF_Y].map(y => (
        <G key={y}>
          <Rect y={y} width={340} height={8} />
          {SHELF_LABEL_XS.map(x => (
            <Rect
              key={x}
              x={x}
              y={y + 2}
              width={22}
              height={4}
              rx={1}
              fill={colors.onHeaderMuted}
            />
          ))}
        </G>
      ))}
    </G>
  );
}

/** Racking with one carton just scanned. It takes only spare height, so a keyboard displaces it. */
export function RackDrawing({ style }) {
  const [height, setHeight] = useState(0);
  return (
    <View aria-hidden style={style} onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      {height >= MIN_LEGIBLE_HEIGHT && (
        <View style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%" viewBox="0 0 340 188" preserveAspectRatio="xMidYMax meet">
            {CARTONS.map(carton => (
              <Carton key={carton.x} {...carton} />
            ))}
            <Tote x={158} shelfY={UPPER_SHELF_Y} />
            <Tote x={16} shelfY={LOWER_SHELF_Y} />
            <ScannedCarton />
            <Racking />
          </Svg>
        </View>
      )}
    </View>
  );
}
