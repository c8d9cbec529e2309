import { Redirect } from "expo-router";
import { useTranslation } from "react-i18next";

import { CardRoute } from "@/components/card-route/CardRoute";
import { WordForm } from "@/components/word-form/WordForm";

export default function EditWordScreen() {
  const { t } = useTranslation();
  return (
    <CardRoute>
      {({ word }) =>
        word.source === "own" ? (
          <WordForm title={t("form.editTitle")} initialWord={word} />
        ) : (
          <Redirect href={`/word/${word.id}`} />
        )
      }
    </CardRoute>
  );
}
