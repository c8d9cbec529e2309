import { useEffect, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { ANIMATION_DURATION_MS } from "@/constants/motion";
import type { ReviewResult } from "@/domain/scheduler";
import type { Session, SessionStep } from "@/domain/session";
import { useColors } from "@/hooks/useColors";
import { useLayout } from "@/hooks/useLayout";

import { CARD_FACE_RADIUS } from "./CardFace";
import { StudyCard } from "./StudyCard";

const STACK_OFFSET = 8;
const MAX_STACK_DEPTH = 2;

type StudyDeckProps = {
  session: Session;
  isRevealed: boolean;
  onReveal: () => void;
  onAnswer: (result: ReviewResult) => Promise<boolean>;
};

/**
 * The current card, the edges of those behind it, and the answered card while it leaves. Once that
 * has left, the back of the current card and the front of the next one render out of sight, so
 * that the following taps have little to render.
 */
export function StudyDeck({ session, isRevealed, onReveal, onAnswer }: StudyDeckProps) {
  const colors = useColors();
  const { horizontalPadding } = useLayout();
  const { steps, queue } = session;
  const settledSteps = useSettledSteps(steps);
  const isSettled = settledSteps === steps;
  const lastStep = steps.at(-1);
  const exitingStep = lastStep && settledSteps?.includes(lastStep) === false ? lastStep : null;
  const [card, nextCard] = queue;
  const handlers = { onReveal, onAnswer };
  const spokenText = isRevealed ? card?.word.turkish : card?.word.english;
  useEffect(() => {
    // Each step replaces the focused button, so a screen reader would otherwise say nothing.
    if (spokenText) {
      AccessibilityInfo.announceForAccessibility(spokenText);
    }
  }, [spokenText]);

  const depths = [MAX_STACK_DEPTH, 1].filter((depth) => depth < queue.length);

  return (
    <View style={[styles.deck, { marginHorizontal: horizontalPadding }]}>
      {depths.map((depth) => (
        <View
          key={depth}
          style={[
            styles.stackedCard,
            {
              backgroundColor: colors.surface,
              opacity: 0.75 / depth,
              marginHorizontal: depth * 12,
              bottom: -depth * STACK_OFFSET,
            },
          ]}
        />
      ))}
      {/* A card's key is its index in the session, so it stays mounted from next to answered. */}
      {[
        nextCard && isSettled && (
          <StudyCard key={steps.length + 1} card={nextCard} isUpcoming {...handlers} />
        ),
        card && (
          <StudyCard
            key={steps.length}
            card={card}
            isRevealed={isRevealed}
            hasBack={isRevealed || isSettled}
            {...handlers}
          />
        ),
        exitingStep && (
          <StudyCard
            key={steps.length - 1}
            card={exitingStep.card}
            isRevealed={exitingStep.outcome.log.result !== "setAside"}
            hasBack
            exitLog={exitingStep.outcome.log}
            {...handlers}
          />
        ),
      ]}
    </View>
  );
}

/** Follows `steps` with the delay of one animation. Null until the first delay has passed. */
function useSettledSteps(steps: SessionStep[]): SessionStep[] | null {
  const [settledSteps, setSettledSteps] = useState<SessionStep[] | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettledSteps(steps), ANIMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [steps]);
  return settledSteps;
}

const styles = StyleSheet.create({
  deck: { flex: 1, marginBottom: MAX_STACK_DEPTH * STACK_OFFSET },
  stackedCard: {
    position: "absolute",
    left: 0,
    right: 0,
    top: 40,
    borderRadius: CARD_FACE_RADIUS,
  },
});
