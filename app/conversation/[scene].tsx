import { Redirect, useLocalSearchParams } from "expo-router";

import { ConversationView } from "@/components/conversation/ConversationView";
import { SCENES } from "@/domain/chat";

export default function ConversationScreen() {
  const params = useLocalSearchParams<{ scene: string }>();
  const scene = SCENES.find((name) => name === params.scene);
  return scene ? <ConversationView key={scene} scene={scene} /> : <Redirect href="/chat" />;
}
