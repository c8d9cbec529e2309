import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text/AppText";
import { Disclosure } from "@/components/disclosure/Disclosure";
import { SceneIllustration } from "@/components/scene-illustration/SceneIllustration";
import type { Scene } from "@/domain/chat";

export function SceneIntroduction({ scene }: { scene: Scene }) {
  const { t } = useTranslation();
  return (
    <View style={styles.introduction}>
      <SceneIllustration scene={scene} size={72} />
      <AppText font="semibold" isCentered style={styles.goal}>
        {t(`chat.scenes.${scene}.goal`)}
      </AppText>
      <Disclosure text={t("chat.disclosure")} />
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: "center", gap: 2, paddingTop: 4, paddingBottom: 16 },
  goal: { marginTop: 8 },
});
