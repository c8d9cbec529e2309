import { CardRoute } from "@/components/card-route/CardRoute";
import { SentenceCheckView } from "@/components/sentence-check/SentenceCheckView";

export default function SentenceCheckScreen() {
  return <CardRoute>{({ word }) => <SentenceCheckView word={word} />}</CardRoute>;
}
