import { Passages } from '../../../components/content/Passages';
import { useDisplay } from '../../../hooks/useDisplay';
import type { Article } from '../../../services/reference';
import { Page } from '../../Page';

export function ArticleScreen({ article }: { article: Article }) {
  const display = useDisplay();
  return <Page title={article.title} list={<Passages passages={article.passages(display)} />} />;
}
