import { CardRoute } from "@/components/card-route/CardRoute";
import { RecordingView } from "@/components/recording/RecordingView";

export default function RecordingScreen() {
  return <CardRoute>{({ word }) => <RecordingView word={word} />}</CardRoute>;
}
