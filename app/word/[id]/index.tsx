import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { CardRoute } from "@/components/card-route/CardRoute";
import { Header } from "@/components/header/Header";
import { IconButton } from "@/components/icon-button/IconButton";
import { Screen } from "@/components/screen/Screen";
import { ScrollContent } from "@/components/scroll-content/ScrollContent";
import { Surface } from "@/components/surface/Surface";
import { WordActions } from "@/components/word-actions/WordActions";
import { WordContent } from "@/components/word-content/WordContent";
import { WordProgress } from "@/components/word-progress/WordProgress";
import type { Card } from "@/domain/progress";

export default function WordDetailScreen() {
  return <CardRoute>{(card) => <WordDetail card={card} />}</CardRoute>;
}

function WordDetail({ card }: { card: Card }) {
  const { t } = useTranslation();
  const { word } = card;
  const origin = [
    word.source === "own" && t("word.own"),
    word.level && `${word.level} · ${t(`levels.${word.level}`)}`,
  ];
  const recordButton = (
    <IconButton
      icon="microphone"
      label={t("word.record")}
      onPress={() => router.navigate(`/word/${word.id}/record`)}
      style={styles.recordButton}
    />
  );
  return (
    <Screen header={<Header note={origin.filter(Boolean).join(" · ")} trailing={recordButton} />}>
      <ScrollContent>
        <Surface>
          <WordContent word={word} />
        </Surface>
        <WordProgress progress={card.progress} />
        <WordActions card={card} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  recordButton: { marginRight: -10 },
});
