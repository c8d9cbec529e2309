import { Circle, G, Path, Rect } from "react-native-svg";

import type { Colors } from "@/constants/colors";

// Each drawing fills a view box of 96 by 96 and stands on the line y = 78.

type DrawingProps = { colors: Colors };

const LINE = { fill: "none", strokeLinecap: "round", strokeLinejoin: "round" } as const;

/** A steaming cup on a saucer. */
export function CafeDrawing({ colors }: DrawingProps) {
  return (
    <G>
      <Path
        {...LINE}
        d="M34 33c-5-6 4-8 0-14M45 33c-6-7 5-11 0-19M56 33c-5-6 4-8 0-14"
        stroke={colors.box2}
        strokeWidth={2.6}
      />
      <Path {...LINE} d="M66 46h5a8.5 8.5 0 0 1 0 17h-9" stroke={colors.box1} strokeWidth={4.5} />
      <Path
        d="M25 39h40a3 3 0 0 1 3 3v10a20 20 0 0 1-20 20h-6a20 20 0 0 1-20-20V42a3 3 0 0 1 3-3z"
        fill={colors.box1}
      />
      <Path
        d="M45 63c-12-7-8-15.5-3-14.5 1.5.3 2.5 1.5 3 2.5.5-1 1.5-2.2 3-2.5 5-1 9 7.5-3 14.5z"
        fill={colors.surface}
      />
      <Path d="M15 72h62c0 4-4 7-9 7H24c-5 0-9-3-9-7z" fill={colors.box2} />
    </G>
  );
}

/** A suitcase with stickers, below a paper plane. */
export function TravelDrawing({ colors }: DrawingProps) {
  return (
    <G>
      <Path
        {...LINE}
        d="M29 38V22a3 3 0 0 1 3-3h10a3 3 0 0 1 3 3v16"
        stroke={colors.box5}
        strokeWidth={3}
      />
      <Circle cx={26} cy={77} r={3.5} fill={colors.textMuted} />
      <Circle cx={48} cy={77} r={3.5} fill={colors.textMuted} />
      <Rect x={17} y={35} width={40} height={41} rx={7} fill={colors.box5} />
      <Circle cx={30} cy={49} r={6.5} fill={colors.box2} />
      <Rect x={31} y={59} width={19} height={11} rx={2.5} fill={colors.surface} />
      <Path {...LINE} d="M35.5 64.5h10" stroke={colors.box5} strokeWidth={1.8} />
      <Path
        {...LINE}
        d="M64 66c12-3 15-14 10-24"
        stroke={colors.box5}
        strokeWidth={2}
        strokeDasharray={[0.5, 5]}
      />
      <Path d="M85 14 57 25l9 4 2 9 5-6 7 3z" fill={colors.box1} />
      <Path {...LINE} d="M80 18 67 29" stroke={colors.surface} strokeWidth={1.3} />
    </G>
  );
}

/** A briefcase in front of a résumé. */
export function InterviewDrawing({ colors }: DrawingProps) {
  return (
    <G>
      <Rect
        x={46}
        y={14}
        width={36}
        height={48}
        rx={4}
        fill={colors.surface}
        stroke={colors.box1}
        strokeWidth={1.6}
      />
      <Circle cx={56.5} cy={25} r={5} fill={colors.box2} />
      <Path
        {...LINE}
        d="M66 22.5h10M66 28h6M53 36h23M69 43h7M72 50h4"
        stroke={colors.box1}
        strokeWidth={1.8}
      />
      <Path
        {...LINE}
        d="M30 45v-5a4 4 0 0 1 4-4h3a4 4 0 0 1 4 4v5"
        stroke={colors.box1}
        strokeWidth={3}
      />
      <Rect x={12} y={44} width={49} height={35} rx={6} fill={colors.box1} />
      <Path
        {...LINE}
        d="M12 56c14 6 35 6 49 0"
        stroke={colors.surface}
        strokeWidth={1.6}
        strokeLinecap="butt"
      />
      <Rect x={31.5} y={55.5} width={10} height={10} rx={2.5} fill={colors.surface} />
    </G>
  );
}

/** A microphone beside a speech bubble with a check mark. */
export function ExamDrawing({ colors }: DrawingProps) {
  return (
    <G>
      <Rect x={21} y={27} width={20} height={34} rx={10} fill={colors.box4} />
      <Path {...LINE} d="M27 38h8M27 44h8" stroke={colors.surface} strokeWidth={1.8} />
      <Path
        {...LINE}
        d="M15 50a16 17 0 0 0 32 0M31 67v10M22 77.5h18"
        stroke={colors.box5}
        strokeWidth={3.2}
      />
      <Path
        d="M58 15h19a8 8 0 0 1 8 8v12a8 8 0 0 1-8 8H64l-9 7v-7.6A8 8 0 0 1 50 35V23a8 8 0 0 1 8-8z"
        fill={colors.box2}
      />
      <Path {...LINE} d="m60 29 5.5 5.5L75.5 24" stroke={colors.surface} strokeWidth={3.2} />
    </G>
  );
}
