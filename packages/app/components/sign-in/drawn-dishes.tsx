import type { ReactNode } from "react";
import Svg, { Circle, Ellipse, G, Path, Rect } from "react-native-svg";

type Spot = readonly [x: number, y: number];

function Dots({ at, size, fill }: { at: Spot[]; size: number; fill: string }) {
  return at.map(([x, y]) => <Circle key={`${x} ${y}`} cx={x} cy={y} r={size} fill={fill} />);
}

function Table({ cloth, children }: { cloth: string; children: ReactNode }) {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 64 64">
      <Rect width={64} height={64} fill={cloth} />
      {children}
    </Svg>
  );
}

export function Pizza(): ReactNode {
  return (
    <Table cloth="#35594a">
      <Circle cx={32} cy={32} r={28} fill="#e7b061" />
      <Circle cx={32} cy={32} r={23.5} fill="#d8452b" />
      <Dots
        at={[
          [23, 21],
          [41, 23],
          [19, 37],
          [33, 33],
          [44, 40],
          [30, 47],
        ]}
        size={5}
        fill="#fff3d6"
      />
      <Path
        d="M29 16q7-3 8 5-7 2-8-5M22 30q5-5 8 1-5 4-8-1M37 42q1-7 7-8 0 7-7 8M20 44q4-3 7 0-3 4-7 0"
        fill="#3f8f3c"
      />
    </Table>
  );
}

export function Shakshuka(): ReactNode {
  const eggs: Spot[] = [
    [23, 24],
    [42, 28],
    [29, 43],
  ];
  return (
    <Table cloth="#f3d9b1">
      <Path d="M48 48 66 66" stroke="#2b2626" strokeWidth={9} />
      <Circle cx={32} cy={32} r={28} fill="#2b2626" />
      <Circle cx={32} cy={32} r={24.5} fill="#cf3f1f" />
      <Dots at={eggs} size={8} fill="#fffaf0" />
      <Dots at={eggs} size={3.8} fill="#f9a913" />
      <Dots
        at={[
          [33, 16],
          [34, 32],
          [15, 36],
          [42, 42],
          [46, 38],
          [18, 40],
          [37, 18],
        ]}
        size={1.6}
        fill="#5aa646"
      />
    </Table>
  );
}

export function Ramen(): ReactNode {
  return (
    <Table cloth="#2f3b66">
      <Circle cx={32} cy={32} r={28} fill="#f7f1e8" />
      <Circle cx={32} cy={32} r={23.5} fill="#c98a3a" />
      <Path
        d="M14 36q5-6 10 0t10 0M15 41q5-6 10 0t10 0M19 46q4-6 9 0t9 0M25 51q4-5 8 0"
        stroke="#fbe29a"
        strokeWidth={2.6}
        strokeLinecap="round"
        fill="none"
      />
      <Rect
        x={15}
        y={14}
        width={12}
        height={15}
        rx={1.5}
        fill="#22392c"
        transform="rotate(-18 21 21)"
      />
      <Dots
        at={[
          [35, 20],
          [43, 25],
        ]}
        size={7}
        fill="#eab9a0"
      />
      <G transform="rotate(25 44 41)">
        <Ellipse cx={44} cy={41} rx={6} ry={7.5} fill="#fffaf0" />
        <Circle cx={44} cy={42} r={3.4} fill="#f59714" />
      </G>
      <Dots
        at={[
          [30, 30],
          [34, 32],
          [27, 33],
          [35, 29],
        ]}
        size={1.7}
        fill="#69b34c"
      />
    </Table>
  );
}
