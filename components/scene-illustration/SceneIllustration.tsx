import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import type { Scene } from "@/domain/chat";
import { useColors } from "@/hooks/useColors";

import { CafeDrawing, ExamDrawing, InterviewDrawing, TravelDrawing } from "./drawings";

const VIEW_SIZE = 96;

const ILLUSTRATIONS = {
  cafe: { Drawing: CafeDrawing, tint: "box2" },
  travel: { Drawing: TravelDrawing, tint: "box5" },
  interview: { Drawing: InterviewDrawing, tint: "box1" },
  exam: { Drawing: ExamDrawing, tint: "box4" },
} as const;

/** Decorative. */
export function SceneIllustration({ scene, size }: { scene: Scene; size: number }) {
  const colors = useColors();
  const { Drawing, tint } = ILLUSTRATIONS[scene];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${VIEW_SIZE} ${VIEW_SIZE}`}>
        <Rect width={VIEW_SIZE} height={VIEW_SIZE} rx={13} fill={colors[tint]} opacity={0.2} />
        <Drawing colors={colors} />
      </Svg>
    </View>
  );
}
