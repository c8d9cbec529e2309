import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import { AppText } from "@/components/app-text/AppText";
import { Headword } from "@/components/headword/Headword";
import { SpeakerButton } from "@/components/speaker-button/SpeakerButton";
import { WordContent } from "@/components/word-content/WordContent";
import { CARD_PADDING } from "@/constants/spacing";
import type { ReviewLog } from "@/domain/answer";
import type { Card } from "@/domain/progress";
import type { ReviewResult } from "@/domain/scheduler";
import { useLayout } from "@/hooks/useLayout";

import { CardFace } from "./CardFace";
import { SwipeLabel } from "./SwipeLabel";
import { useCardMotion } from "./useCardMotion";

type StudyCardProps = {
  card: Card;
  isRevealed?: boolean;
  /** Renders the back, which stays hidden until `isRevealed`. */
  hasBack?: boolean;
  /** Renders the card invisibly, ahead of its turn. */
  isUpcoming?: boolean;
  /** The answer that the card is leaving with. */
  exitLog?: ReviewLog;
  onReveal: () => void;
  onAnswer: (result: ReviewResult) => Promise<boolean>;
};

export function StudyCard(props: StudyCardProps) {
  const {
    card,
    isRevealed = false,
    hasBack,
    isUpcoming = false,
    exitLog,
    onReveal,
    onAnswer,
  } = props;
  const isInert = isUpcoming || exitLog !== undefined;
  const { t } = useTranslation();
  const { cardContentWidth } = useLayout();
  const { gesture, offsetX, cardStyle, frontStyle, backStyle } = useCardMotion({
    isRevealed,
    isInert,
    exitResult: exitLog?.result,
    onSwipe: onAnswer,
  });

  return (
    <View
      aria-hidden={isInert}
      collapsable={false}
      style={[StyleSheet.absoluteFill, isInert && styles.inert, isUpcoming && styles.upcoming]}
    >
      <GestureDetector gesture={gesture}>
        <Animated.View style={[StyleSheet.absoluteFill, cardStyle]}>
          <CardFace card={card} isHidden={isRevealed} style={frontStyle}>
            <ScrollView contentContainerStyle={styles.frontScroll}>
              {/* Screen readers reveal the card with the button below it. */}
              <Pressable accessible={false} tabIndex={-1} onPress={onReveal} style={styles.front}>
                <View style={styles.frontWord}>
                  <Headword
                    word={card.word}
                    variant="display"
                    availableWidth={cardContentWidth}
                    isCentered
                  />
                  <SpeakerButton
                    text={card.word.english}
                    background="canvas"
                    size={60}
                    style={styles.speaker}
                  />
                </View>
                <AppText variant="subhead" color="textMuted" isCentered>
                  {t("study.tapHint")}
                </AppText>
              </Pressable>
            </ScrollView>
          </CardFace>
          {hasBack && (
            <CardFace
              card={card}
              isHidden={!isRevealed}
              boxAfter={exitLog?.boxAfter}
              style={backStyle}
            >
              <ScrollView contentContainerStyle={styles.back}>
                <WordContent word={card.word} />
              </ScrollView>
              <SwipeLabel result="knew" offsetX={offsetX} />
              <SwipeLabel result="forgot" offsetX={offsetX} />
            </CardFace>
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  // Not `display: "none"`: the gesture needs a mounted native view to attach to.
  upcoming: { opacity: 0 },
  inert: { pointerEvents: "none" },
  frontScroll: { flexGrow: 1 },
  front: { flexGrow: 1, gap: 12, padding: CARD_PADDING },
  frontWord: { flexGrow: 1, justifyContent: "center", gap: 20 },
  speaker: { alignSelf: "center" },
  back: { padding: CARD_PADDING },
});
