import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { WordForm } from "@/components/word-form/WordForm";

export default function AddWordScreen() {
  const { t } = useTranslation();
  const { english } = useLocalSearchParams<{ english?: string }>();
  return <WordForm title={t("form.addTitle")} initialWord={{ english }} />;
}
