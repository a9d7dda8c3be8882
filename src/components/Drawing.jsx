import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useColors } from '../theme/index.js';

const SHORT_WINDOW_HEIGHT = 600;

function Stroke({ d, color = 'primary', width = 3, fill }) {
  const colors = useColors();
  return (
    <Path
      d={d}
      fill={fill ? colors[fill] : 'none'}
      stroke={colors[color]}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

function Disc({ x, y, radius, fill = 'card' }) {
  const colors = useColors();
  return (
    <Circle cx={x} cy={y} r={radius} fill={colors[fill]} stroke={colors.primary} strokeWidth={3} />
  );
}

function Carton({ x, y, width, height, color = 'slate' }) {
  const colors = useColors();
  return (
    <G>
      <Rect x={x} y={y} width={width} height={height} rx={3} fill={colors[color]} />
      <Rect
        x={x + width / 2 - 3}
        y={y}
        width={6}
        height={height / 3}
        fill={colors.paper}
        opacity={0.5}
      />
      <Rect x={x + 4} y={y + height - 8} width={9} height={4} rx={1} fill={colors.paper} />
    </G>
  );
}

const DRAWINGS = {
  tasks: (
    <>
      <Stroke
        d="M56 22h48a6 6 0 0 1 6 6v70a6 6 0 0 1-6 6H56a6 6 0 0 1-6-6V28a6 6 0 0 1 6-6z"
        fill="card"
      />
      <Stroke d="M68 16h24v12H68z" fill="accent" />
      <Stroke d="M61 47l4 4 7-8M61 66l4 4 7-8M61 85l4 4 7-8" color="good" />
      <Stroke d="M80 47h19M80 66h19M80 85h12" color="outline" width={4} />
    </>
  ),
  shelf: (
    <>
      <Carton x={44} y={32} width={30} height={24} />
      <Carton x={84} y={68} width={32} height={26} color="accent" />
      <Stroke d="M36 20v84M124 20v84M36 58h88M36 96h88" width={4} />
    </>
  ),
  boxes: (
    <>
      <Carton x={36} y={68} width={44} height={36} />
      <Carton x={83} y={68} width={40} height={36} />
      <Carton x={58} y={31} width={44} height={34} color="accent" />
    </>
  ),
  orders: (
    <>
      <Stroke d="M50 18h36l18 18v68H50a4 4 0 0 1-4-4V22a4 4 0 0 1 4-4z" fill="card" />
      <Stroke d="M86 18v18h18" />
      <Stroke d="M58 48h24M58 62h32M58 76h16" color="outline" width={4} />
      <Carton x={86} y={74} width={38} height={31} color="accent" />
    </>
  ),
  search: (
    <>
      <Stroke d="M97 78l21 21" width={9} />
      <Disc x={74} y={55} radius={31} />
      <Stroke d="M58 44v22M72 44v22M90 44v22" width={4} />
      <Stroke d="M65 44v22M79 44v22M84 44v22" color="accent" />
    </>
  ),
  done: (
    <>
      <Carton x={42} y={52} width={62} height={52} color="accent" />
      <Disc x={104} y={50} radius={21} />
      <Stroke d="M94 50l7 7 13-14" color="good" width={5} />
    </>
  ),
  truck: (
    <>
      <Stroke d="M28 40h66v52H28z" fill="card" />
      <Stroke d="M94 56h22l16 18v18H94z" fill="accent" />
      <Carton x={46} y={54} width={30} height={24} />
      <Disc x={50} y={95} radius={9} />
      <Disc x={112} y={95} radius={9} />
    </>
  ),
  people: (
    <>
      <Disc x={104} y={54} radius={12} />
      <Stroke d="M82 104v-9a22 22 0 0 1 44 0v9z" fill="card" />
      <Disc x={64} y={44} radius={15} />
      <Stroke d="M36 104v-9a28 28 0 0 1 56 0v9z" fill="accent" />
    </>
  ),
  key: (
    <>
      <Stroke d="M74 60h52v16M110 60v12" width={7} />
      <Disc x={56} y={60} radius={22} fill="accent" />
      <Disc x={51} y={60} radius={6} />
    </>
  ),
  offline: (
    <>
      <Stroke d="M54 86a19 19 0 0 1-2-38 27 27 0 0 1 52-3 20.5 20.5 0 0 1 4 41z" fill="card" />
      <Stroke d="M46 24l70 72" color="accent" width={6} />
    </>
  ),
  error: (
    <>
      <Stroke d="M73 22h14l22 76H51z" fill="accent" />
      <Stroke d="M65 50h30l6 21H59z" fill="card" />
      <Stroke d="M42 101h76" width={7} />
    </>
  ),
};

/** The small illustration of an empty or failed state. */
export function Drawing({ name }) {
  const scale = useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? 0.7 : 1;
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={160 * scale} height={116 * scale} viewBox="0 0 160 116">
        <Circle cx={80} cy={55} r={52} fill={colors.neutralTint} />
        <Stroke d="M22 106h116M8 106h6M146 106h6" color="outline" />
        {DRAWINGS[name]}
      </Svg>
    </View>
  );
}
