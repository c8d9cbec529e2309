import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/button/Button";
import { Disclosure } from "@/components/disclosure/Disclosure";
import { RequestNotice } from "@/components/request-notice/RequestNotice";
import { MIN_TOUCH_SIZE } from "@/constants/spacing";
import { useAiAvailability } from "@/hooks/useAiAvailability";
import { useAiFill } from "@/hooks/useAiFill";
import type { WordFormApi } from "@/hooks/useWordForm";

export function AiFillButton({ form }: { form: WordFormApi }) {
  const { t } = useTranslation();
  const isAvailable = useAiAvailability() === "available";
  const { fillForm, isFilling, error } = useAiFill(form);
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
      <RequestNotice error={error} failureMessage={t("form.fillFailed")} />
      {isAvailable && <Disclosure text={t("form.fillDisclosure")} />}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  button: { minHeight: MIN_TOUCH_SIZE },
});
