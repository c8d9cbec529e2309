import { ArticleScreen } from "@/components/article-screen/ArticleScreen";
import { BoxIntervals } from "@/components/box-intervals/BoxIntervals";

export default function MethodScreen() {
  return <ArticleScreen name="method" illustration={<BoxIntervals />} />;
}
