import { useLocalSearchParams } from "expo-router";

import { StudySession } from "@/components/study-session/StudySession";
import { SESSION_MODES } from "@/domain/session";

export default function StudyScreen() {
  const params = useLocalSearchParams<{ mode?: string; sessionKey?: string }>();
  const mode = SESSION_MODES.find((name) => name === params.mode) ?? "daily";
  return <StudySession key={params.sessionKey} mode={mode} />;
}
