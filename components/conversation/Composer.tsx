import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppTextInput, VERBATIM_INPUT_PROPS } from "@/components/app-text-input/AppTextInput";
import { CharacterCount } from "@/components/character-count/CharacterCount";
import { IconButton } from "@/components/icon-button/IconButton";
import { Notice } from "@/components/notice/Notice";
import { RequestNotice } from "@/components/request-notice/RequestNotice";
import { BUTTON_HEIGHT } from "@/constants/spacing";
import { MAX_CHAT_TEXT_LENGTH, type Scene } from "@/domain/chat";
import { appendWord, type Conversation, listSuggestedWords } from "@/domain/conversation";
import { useColors } from "@/hooks/useColors";
import { useComposer } from "@/hooks/useConversation";

import { SuggestedWords } from "./SuggestedWords";

const MAX_INPUT_HEIGHT = 112;

export function Composer({ scene, conversation }: { scene: Scene; conversation: Conversation }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { draft, draftLength, setDraft, error, isLocked, canSend, sendMessage } = useComposer(
    scene,
    conversation
  );
  return (
    <>
      {isLocked ? (
        <Notice icon="lock" message={t("chat.limitReached")} />
      ) : (
        <>
          <RequestNotice
            error={error}
            failureMessage={t("chat.sendFailed")}
            onRetry={canSend ? () => void sendMessage() : undefined}
          />
          {error === null && (
            <SuggestedWords
              words={listSuggestedWords(conversation, draft)}
              onSelect={(english) => setDraft(appendWord(draft, english))}
            />
          )}
        </>
      )}
      <CharacterCount length={draftLength} maxLength={MAX_CHAT_TEXT_LENGTH} />
      <View style={styles.row}>
        <View
          style={[styles.field, { backgroundColor: colors.surface }, isLocked && styles.locked]}
        >
          <AppTextInput
            {...VERBATIM_INPUT_PROPS}
            label={t("chat.placeholder")}
            placeholder={t("chat.placeholder")}
            value={draft}
            onChangeText={setDraft}
            editable={!isLocked}
            maxLength={MAX_CHAT_TEXT_LENGTH}
            multiline
            enterKeyHint="send"
            submitBehavior="submit"
            onSubmitEditing={() => void sendMessage()}
            style={styles.input}
          />
        </View>
        <IconButton
          icon="send"
          label={t("chat.send")}
          color="onAccent"
          background="accent"
          size={BUTTON_HEIGHT}
          disabled={!canSend}
          onPress={() => void sendMessage()}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end", gap: 8 },
  field: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    minHeight: BUTTON_HEIGHT,
    borderRadius: BUTTON_HEIGHT / 2,
    paddingHorizontal: 20,
    paddingVertical: 4,
  },
  locked: { opacity: 0.6 },
  input: { maxHeight: MAX_INPUT_HEIGHT },
});
