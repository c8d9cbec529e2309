import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/app-text/AppText";
import { Header } from "@/components/header/Header";
import { LevelRing } from "@/components/level-ring/LevelRing";
import { ListRow } from "@/components/list-row/ListRow";
import { QueryView } from "@/components/query-view/QueryView";
import { Screen } from "@/components/screen/Screen";
import { ScrollContent } from "@/components/scroll-content/ScrollContent";
import { Surface } from "@/components/surface/Surface";
import { Toggle } from "@/components/toggle/Toggle";
import { usePacks } from "@/hooks/usePacks";

export default function PacksScreen() {
  const { t } = useTranslation();
  const { packsQuery, isPackActive, togglePack } = usePacks();
  return (
    <Screen header={<Header title={t("packs.title")} />}>
      <QueryView query={packsQuery}>
        {(packs) => (
          <ScrollContent>
            {packs.map((pack) => (
              <Surface key={pack.id} style={styles.pack}>
                <ListRow
                  leading={<LevelRing level={pack.level} ratio={pack.doneCount / pack.wordCount} />}
                  title={t(`levels.${pack.level}`)}
                  titleFont="semibold"
                  subtitle={t("packs.progress", {
                    doneCount: pack.doneCount,
                    wordCount: pack.wordCount,
                  })}
                  trailing={
                    <Toggle
                      label={`${pack.level}, ${t(`levels.${pack.level}`)}`}
                      value={isPackActive(pack)}
                      onChange={(active) => void togglePack(pack.id, active)}
                    />
                  }
                />
              </Surface>
            ))}
            <AppText variant="subhead" color="textMuted" isCentered>
              {t("packs.deactivation")}
            </AppText>
            <AppText variant="caption" color="textMuted" isCentered>
              {t("packs.credit")}
            </AppText>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pack: { paddingVertical: 6 },
});
