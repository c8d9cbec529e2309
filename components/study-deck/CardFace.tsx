import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import { AppText } from "@/components/app-text/AppText";
import { BoxIndicator } from "@/components/box-indicator/BoxIndicator";
import { CARD_PADDING } from "@/constants/spacing";
import { COMPACT_FONT_SCALE } from "@/constants/typography";
import type { Box, Card } from "@/domain/progress";
import { useColors } from "@/hooks/useColors";
import { useFormat } from "@/hooks/useFormat";

export const CARD_FACE_RADIUS = 24;

type CardFaceProps = {
  card: Card;
  /** Fills the indicator to the box that the answer moved the card to. */
  boxAfter?: Box;
  isHidden?: boolean;
  style: ComponentProps<typeof Animated.View>["style"];
  children: ReactNode;
};

/** One side of an index card: the box and level above a ruled line. */
export function CardFace({ card, boxAfter, isHidden, style, children }: CardFaceProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatStatus } = useFormat();
  const box = boxAfter ?? card.progress.box;
  const isNew = card.progress.state === "new" && boxAfter === undefined;
  const textProps = { variant: "subhead", maxFontSizeMultiplier: COMPACT_FONT_SCALE } as const;
  return (
    <Animated.View
      aria-hidden={isHidden}
      style={[styles.face, { backgroundColor: colors.surface }, isHidden && styles.inert, style]}
    >
      <View style={styles.header}>
        {!isNew && <BoxIndicator box={box} />}
        <AppText
          {...textProps}
          font={isNew ? "semibold" : "regular"}
          color={isNew ? "accent" : "textMuted"}
          style={styles.status}
        >
          {isNew ? t("study.newWord") : formatStatus(box)}
        </AppText>
        <AppText {...textProps} color="textMuted">
          {card.word.level ?? t("word.own")}
        </AppText>
      </View>
      <View style={[styles.rule, { backgroundColor: colors.accent }]} />
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  face: {
    position: "absolute",
    inset: 0,
    borderRadius: CARD_FACE_RADIUS,
    paddingBottom: 4,
    boxShadow: "0 2px 10px rgba(47, 42, 34, 0.12)",
  },
  inert: { pointerEvents: "none" },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: CARD_PADDING,
    paddingTop: 18,
    paddingBottom: 12,
  },
  status: { flex: 1 },
  rule: { height: 1.5, marginHorizontal: CARD_PADDING, opacity: 0.5 },
});
