import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button/Button";
import { ChoiceRow } from "@/components/choice-row/ChoiceRow";
import { Header } from "@/components/header/Header";
import { Introduction } from "@/components/introduction/Introduction";
import { LevelRing } from "@/components/level-ring/LevelRing";
import { ListSurface } from "@/components/list-surface/ListSurface";
import { QueryView } from "@/components/query-view/QueryView";
import { Screen } from "@/components/screen/Screen";
import { ScrollContent } from "@/components/scroll-content/ScrollContent";
import { toggleItem } from "@/domain/toggleItem";
import type { Level } from "@/domain/word";
import { useCompleteOnboarding, useLevelSamples } from "@/hooks/useOnboarding";

export default function LevelsScreen() {
  const { t } = useTranslation();
  const samplesQuery = useLevelSamples();
  const completeOnboarding = useCompleteOnboarding();
  const [levels, setLevels] = useState<Level[]>([]);

  const skipButton = (
    <Button
      variant="text"
      label={t("onboarding.skip")}
      onPress={() => void completeOnboarding([])}
    />
  );
  const continueButton = (
    <Button
      label={t("onboarding.continue")}
      disabled={levels.length === 0}
      onPress={() =>
        router.navigate({ pathname: "/onboarding/reminder", params: { levels: levels.join() } })
      }
    />
  );
  return (
    <Screen header={<Header trailing={skipButton} />} footer={continueButton}>
      <QueryView query={samplesQuery}>
        {(samples) => (
          <ScrollContent>
            <Introduction
              title={t("onboarding.levelsTitle")}
              message={t("onboarding.levelsMessage")}
            />
            <ListSurface>
              {samples.map(({ level, words }) => (
                <ChoiceRow
                  key={level}
                  role="checkbox"
                  label={`${level}, ${t(`levels.${level}`)}: ${words.join(", ")}`}
                  title={t(`levels.${level}`)}
                  titleFont="semibold"
                  subtitle={words.join(", ")}
                  leading={<LevelRing level={level} ratio={Number(levels.includes(level))} />}
                  isSelected={levels.includes(level)}
                  onPress={() => setLevels(toggleItem(levels, level))}
                />
              ))}
            </ListSurface>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
