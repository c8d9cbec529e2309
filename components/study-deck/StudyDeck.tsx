import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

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

/** The current card, the edges of those behind it, and the answered card while it leaves. */
export function StudyDeck({ session, ...cardProps }: StudyDeckProps) {
  const colors = useColors();
  const { horizontalPadding } = useLayout();
  const exitingStep = useExitingStep(session.steps);
  const [card] = session.queue;
  const stepCount = session.steps.length;
  const depths = [MAX_STACK_DEPTH, 1].filter((depth) => depth < session.queue.length);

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
      {/* The answered card keeps its key, so it leaves from where the finger released it. */}
      {[
        card && <StudyCard key={stepCount} card={card} {...cardProps} />,
        exitingStep && (
          <StudyCard
            key={stepCount - 1}
            {...cardProps}
            card={exitingStep.card}
            isRevealed={exitingStep.outcome.log.result !== "setAside"}
            exitLog={exitingStep.outcome.log}
          />
        ),
      ]}
    </View>
  );
}

/** Returns the newest step for the length of the exit animation, and null after an undo. */
function useExitingStep(steps: SessionStep[]): SessionStep | null {
  const [settledSteps, setSettledSteps] = useState(steps);
  useEffect(() => {
    const timer = setTimeout(() => setSettledSteps(steps), ANIMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [steps]);

  const lastStep = steps.at(-1);
  return lastStep && !settledSteps.includes(lastStep) ? lastStep : null;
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
