import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { accents } from '../../constants/theme';
import { TOOL_IDS, TOOLS } from '../../constants/tools';

/** The palette of the app icon, which is the same in both themes. */
const COLORS = {
  white: '#FFFFFF',
  ink: '#2B2877',
  line: '#C7D2FE',
  ruler: '#5EEAD4',
  rulerMark: '#0F766E',
  pen: '#FB7185',
  pencil: '#FBBF24',
  pencilShade: '#F59E0B',
  wood: '#FEF3C7',
};

const SPARKLE_PATH = 'M0-8Q1-1 8 0Q1 1 0 8Q-1 1-8 0Q-1-1 0-8z';
const SPARKLE_TRANSFORMS = [
  'translate(30 36)',
  'translate(46 20) scale(0.5)',
  'translate(292 34) scale(0.8)',
  'translate(208 14) scale(0.55)',
  'translate(108 72) scale(0.6)',
];

/** A pencil case between two phones that sync through a cloud. It fills its parent. */
export function PremiumIllustration(): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 320 190">
      <G fill={COLORS.white} fillOpacity={0.07}>
        <Circle cx={160} cy={98} r={90} />
        <Circle cx={160} cy={98} r={64} />
      </G>
      {SPARKLE_TRANSFORMS.map(transform => (
        <Path
          key={transform}
          d={SPARKLE_PATH}
          transform={transform}
          fill={COLORS.wood}
        />
      ))}
      <Cloud />
      <MenuPhone />
      <ChecklistPhone />
      <PencilCase />
    </Svg>
  );
}

function Cloud(): ReactElement {
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path
        d="M116 36Q76 32 60 56M204 36Q244 32 260 56"
        stroke={COLORS.line}
        strokeWidth={3}
        strokeDasharray="0.1 8"
      />
      <Path
        d="M140 56a15 15 0 0 1-2-29.9a21 21 0 0 1 40-3.1a16.5 16.5 0 0 1 2 33z"
        fill={COLORS.white}
      />
      <Path d="M150 36l7 7 13-14" stroke={accents.emerald} strokeWidth={5} />
    </G>
  );
}

function PhoneFrame(): ReactElement {
  return (
    <>
      <Rect
        width={66}
        height={112}
        rx={13}
        fill={COLORS.white}
        stroke={COLORS.ink}
        strokeWidth={4}
      />
      <Rect x={24} y={6} width={18} height={4} rx={2} fill={COLORS.ink} />
    </>
  );
}

function MenuPhone(): ReactElement {
  return (
    <G transform="translate(26 68) rotate(-8 33 56)">
      <PhoneFrame />
      {TOOL_IDS.slice(0, 11).map((toolId, index) => (
        <Rect
          key={toolId}
          x={8 + (index % 3) * 18}
          y={22 + Math.floor(index / 3) * 19}
          width={14}
          height={14}
          rx={4}
          fill={TOOLS[toolId].accent}
        />
      ))}
    </G>
  );
}

function ChecklistPhone(): ReactElement {
  return (
    <G transform="translate(228 68) rotate(8 33 56)">
      <PhoneFrame />
      {[30, 22, 28, 18].map((lineWidth, index) => (
        <G key={lineWidth} transform={`translate(15 ${29 + index * 19})`}>
          <Circle r={6.5} fill={index < 3 ? accents.emerald : COLORS.line} />
          <Path
            d="M-3 0l2 2.5 4-4.5"
            fill="none"
            stroke={COLORS.white}
            strokeWidth={1.8}
            strokeLinecap="round"
          />
          <Rect
            x={12}
            y={-2.5}
            width={lineWidth}
            height={5}
            rx={2.5}
            fill={COLORS.line}
          />
        </G>
      ))}
    </G>
  );
}

function PencilCase(): ReactElement {
  return (
    <G transform="translate(160 146)">
      <G transform="translate(-19 0) rotate(-17)">
        <Rect
          x={-10}
          y={-58}
          width={20}
          height={58}
          rx={3}
          fill={COLORS.ruler}
        />
        <Path
          d="M-10-50h9m-9 8h6m-6 8h9"
          stroke={COLORS.rulerMark}
          strokeWidth={2.5}
        />
      </G>
      <G transform="translate(19 0) rotate(18)">
        <Rect x={-7} y={-57} width={14} height={57} rx={7} fill={COLORS.pen} />
        <Path d="M-7-36h14" stroke={COLORS.white} strokeWidth={3} />
      </G>
      <Path d="M-9-52l9-20 9 20z" fill={COLORS.wood} />
      <Path d="M-4-63l4-9 4 9z" fill={COLORS.ink} />
      <Path d="M-9-52H9V0H-9z" fill={COLORS.pencil} />
      <Path d="M3-52h6V0H3z" fill={COLORS.pencilShade} />
      <Path
        d="M-45-20h90q8 0 8 8l-2 26q-1 17-18 17h-66q-17 0-18-17l-2-26q0-8 8-8z"
        fill={COLORS.white}
      />
      <Path
        d="M-43-8h72"
        stroke={COLORS.line}
        strokeWidth={5}
        strokeDasharray="4 3"
      />
      <Rect x={28} y={-13} width={15} height={10} rx={4} fill={COLORS.ink} />
      <Path
        d="M35-6l-3 17"
        stroke={accents.indigo}
        strokeWidth={7}
        strokeLinecap="round"
      />
    </G>
  );
}
