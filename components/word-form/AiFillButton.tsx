import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AiNotice } from "@/components/ai-notice/AiNotice";
import { AppText } from "@/components/app-text/AppText";
import { Button } from "@/components/button/Button";
import { Notice } from "@/components/notice/Notice";
import { MIN_TOUCH_SIZE } from "@/constants/spacing";
import { useAiAvailability } from "@/hooks/useAiAvailability";
import { useAiFill } from "@/hooks/useAiFill";
import type { WordFormApi } from "@/hooks/useWordForm";

export function AiFillButton({ form }: { form: WordFormApi }) {
  const { t } = useTranslation();
  const isAvailable = useAiAvailability() === "available";
  const { fillForm, isFilling, hasFailed, isRateLimited } = useAiFill(form);
  return (
    <View style={styles.group}>
      <Button
        variant="secondary"
        icon="sparkles"
        label={t("form.fill")}
        disabled={!isAvailable}
        isLoading={isFilling}
        onPress={() => void fillForm()}
        style={styles.button}
      />
      <AiNotice />
      {isAvailable && isRateLimited && <Notice icon="clock" message={t("ai.rateLimited")} />}
      {isAvailable && hasFailed && !isRateLimited && (
        <Notice tone="danger" message={t("form.fillFailed")} />
      )}
      {isAvailable && (
        <AppText variant="caption" color="textMuted" isCentered>
          {t("form.fillDisclosure")}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  button: { minHeight: MIN_TOUCH_SIZE },
});
