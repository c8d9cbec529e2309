import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text/AppText";
import { IconButton } from "@/components/icon-button/IconButton";
import { Icon } from "@/components/icon/Icon";
import { SceneIllustration } from "@/components/scene-illustration/SceneIllustration";
import { Surface } from "@/components/surface/Surface";
import { Touchable } from "@/components/touchable/Touchable";
import { LARGE_TEXT_FONT_SCALE } from "@/constants/typography";
import type { Scene } from "@/domain/chat";
import { useLayout } from "@/hooks/useLayout";
import { useSceneActions } from "@/hooks/useScenes";

export function SceneCard({ scene, isStarted }: { scene: Scene; isStarted: boolean }) {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const { openScene, restartScene, canRestart } = useSceneActions(scene);
  const { title, goal } = t(`chat.scenes.${scene}`, { returnObjects: true });
  const action = t(isStarted ? "chat.resume" : "chat.start");
  return (
    <Surface style={styles.card}>
      <Touchable label={`${title}, ${goal} ${action}`} onPress={openScene} style={styles.row}>
        <SceneIllustration scene={scene} size={isNarrow ? 84 : 100} />
        <View style={styles.texts}>
          <AppText variant="heading" maxFontSizeMultiplier={LARGE_TEXT_FONT_SCALE}>
            {title}
          </AppText>
          <AppText variant="subhead" color="textMuted">
            {goal}
          </AppText>
          <View style={styles.action}>
            <AppText
              variant="subhead"
              font="semibold"
              color="accent"
              maxFontSizeMultiplier={LARGE_TEXT_FONT_SCALE}
            >
              {action}
            </AppText>
            <Icon name="chevronRight" color="accent" size={16} />
          </View>
        </View>
      </Touchable>
      {isStarted && (
        <IconButton
          icon="reset"
          label={t("chat.restart", { scene: title })}
          disabled={!canRestart}
          onPress={() => void restartScene()}
          style={styles.restartButton}
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  row: { flexDirection: "row", alignItems: "center", gap: 14, padding: 12 },
  texts: { flex: 1 },
  action: { flexDirection: "row", alignItems: "center", gap: 2, marginTop: 6 },
  restartButton: { position: "absolute", right: 4, bottom: 2 },
});
