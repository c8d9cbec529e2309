import { ArticleScreen } from "@/components/article-screen/ArticleScreen";

export default function PrivacyScreen() {
  return <ArticleScreen name="privacy" />;
}
