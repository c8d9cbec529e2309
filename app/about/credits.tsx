import { ArticleScreen } from "@/components/article-screen/ArticleScreen";

export default function CreditsScreen() {
  return <ArticleScreen name="credits" />;
}
