import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { BoxesCard } from "@/components/boxes-card/BoxesCard";
import { Icon } from "@/components/icon/Icon";
import { LevelRing } from "@/components/level-ring/LevelRing";
import { ListRow } from "@/components/list-row/ListRow";
import { ListSurface } from "@/components/list-surface/ListSurface";
import { QueryView } from "@/components/query-view/QueryView";
import { ScrollContent } from "@/components/scroll-content/ScrollContent";
import { StreakCard } from "@/components/streak-card/StreakCard";
import { TodayCard } from "@/components/today-card/TodayCard";
import { getBoxDistribution } from "@/domain/wordCounts";
import { useHomeOverview } from "@/hooks/useOverviews";

export default function HomeScreen() {
  const { t } = useTranslation();
  return (
    <QueryView query={useHomeOverview()}>
      {(overview) => (
        <ScrollContent>
          <TodayCard overview={overview} />
          <StreakCard streak={overview.streak} week={overview.week} today={overview.today} />
          <BoxesCard distribution={getBoxDistribution(overview.wordCounts)} />
          {overview.activePacks.length === 0 && overview.hasNewWords && (
            <ListSurface>
              <ListRow
                icon="packs"
                title={t("home.noActivePack")}
                trailing={<Icon name="chevronRight" size={20} />}
                onPress={() => router.navigate("/packs")}
              />
            </ListSurface>
          )}
          {overview.activePacks.length > 0 && (
            <ListSurface>
              {overview.activePacks.map(({ level, doneCount, wordCount }) => (
                <ListRow
                  key={level}
                  leading={<LevelRing level={level} ratio={doneCount / wordCount} />}
                  title={t(`levels.${level}`)}
                  titleFont="semibold"
                  subtitle={t("home.packProgress", { doneCount, wordCount })}
                  trailing={<Icon name="chevronRight" size={20} />}
                  onPress={() => router.navigate("/packs")}
                />
              ))}
            </ListSurface>
          )}
        </ScrollContent>
      )}
    </QueryView>
  );
}
