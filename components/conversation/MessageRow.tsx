import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { HighlightedText } from "@/components/highlighted-text/HighlightedText";
import { SpeakerButton } from "@/components/speaker-button/SpeakerButton";
import { CARD_GAP } from "@/constants/spacing";
import type { ConversationMessage } from "@/domain/conversation";
import { findWordMatches } from "@/domain/inflection";
import { useColors } from "@/hooks/useColors";

import { Bubble } from "./Bubble";

export function MessageRow({ message }: { message: ConversationMessage }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { role, text, usedWords } = message;
  return (
    <View style={styles.row}>
      <Bubble speaker={role}>
        <HighlightedText
          aria-label={t(`chat.speakers.${role}`, { text })}
          text={text}
          ranges={usedWords.length > 0 ? findWordMatches(text, usedWords) : []}
          highlightStyle={{ color: colors.success, backgroundColor: colors.successSoft }}
        />
      </Bubble>
      {role === "assistant" && <SpeakerButton text={text} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end", gap: 4, paddingBottom: CARD_GAP },
});
