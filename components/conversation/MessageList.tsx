import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import { useEffect, useRef } from "react";
import { ScrollView, StyleSheet } from "react-native";

import type { Scene } from "@/domain/chat";
import type { Conversation } from "@/domain/conversation";
import { useVisibleMessages } from "@/hooks/useConversation";
import { useLayout } from "@/hooks/useLayout";

import { MessageRow } from "./MessageRow";
import { SceneIntroduction } from "./SceneIntroduction";
import { TypingIndicator } from "./TypingIndicator";

/** A one-line message. The list sizes its pool of rows by this, so it must not be too large. */
const ESTIMATED_ROW_HEIGHT = 56;

export function MessageList({ scene, conversation }: { scene: Scene; conversation: Conversation }) {
  const { horizontalPadding } = useLayout();
  const { messages, isAwaitingReply } = useVisibleMessages(scene, conversation);
  const listRef = useRef<LegendListRef>(null);

  // `maintainScrollAtEnd` does not apply after the learner has scrolled up.
  useEffect(() => {
    if (isAwaitingReply) {
      void listRef.current?.scrollToEnd({ animated: false });
    }
  }, [isAwaitingReply]);

  return (
    <LegendList
      ref={listRef}
      data={messages}
      keyExtractor={(message) => message.id}
      renderItem={({ item }) => <MessageRow message={item} />}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      // A recycled row would inherit the state of its speaker button.
      recycleItems={false}
      initialScrollAtEnd
      maintainScrollAtEnd
      ListHeaderComponent={<SceneIntroduction scene={scene} />}
      ListFooterComponent={isAwaitingReply ? <TypingIndicator /> : null}
      renderScrollComponent={(props) => (
        <ScrollView {...props} keyboardDismissMode="on-drag" keyboardShouldPersistTaps="handled" />
      )}
      style={[styles.list, { marginHorizontal: horizontalPadding }]}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
