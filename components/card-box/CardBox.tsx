import { StyleSheet, View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";

import { AppText } from "@/components/app-text/AppText";
import { type Box, BOXES } from "@/domain/progress";
import { useColors } from "@/hooks/useColors";

import { TRAY_PATH } from "./trayPath";

export const MAX_CARD_COUNT = 5;

const VIEW_WIDTH = 56;
const VIEW_HEIGHT = 64;
const PLATE = { x: 18, y: 41, width: 20, height: 16 };

const MAX_ROW_BOX_WIDTH = 72;
export const BOX_GAP = 10;

/** The width of each of five boxes in a row of `rowWidth`. */
export function getBoxWidth(rowWidth: number): number {
  return Math.min((rowWidth - (BOXES.length - 1) * BOX_GAP) / BOXES.length, MAX_ROW_BOX_WIDTH);
}

type CardBoxProps = { box: Box; cardCount: number; width: number };

/** A tray of up to `MAX_CARD_COUNT` index cards. Decorative. */
export function CardBox({ box, cardCount, width }: CardBoxProps) {
  const colors = useColors();
  const color = colors[`box${box}`];
  const scale = width / VIEW_WIDTH;
  const depths = Array.from({ length: cardCount }, (_, index) => cardCount - 1 - index);
  return (
    <View aria-hidden>
      <Svg width={width} height={VIEW_HEIGHT * scale} viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}>
        <Rect x={3} y={24} width={50} height={20} rx={6} fill={color} opacity={0.35} />
        {depths.map((depth) => (
          <Rect
            key={depth}
            x={6.5 + depth * 1.5}
            y={22 - depth * 5.25}
            width={43 - depth * 3}
            height={24}
            rx={3}
            fill={colors.surface}
            stroke={color}
            strokeWidth={1.3}
          />
        ))}
        <Path d={TRAY_PATH} fill={color} />
        <Rect {...PLATE} rx={3.5} fill={colors.surface} />
      </Svg>
      <AppText
        font="semibold"
        isCentered
        allowFontScaling={false}
        style={[
          styles.number,
          { top: PLATE.y * scale, lineHeight: PLATE.height * scale, fontSize: 13 * scale },
        ]}
      >
        {box}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  number: { position: "absolute", left: 0, right: 0, includeFontPadding: false },
});
