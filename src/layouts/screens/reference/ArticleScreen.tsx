import type { RouteProp } from '@react-navigation/native';

import { Passages } from '../../../components/content/Passages';
import { useDisplay } from '../../../hooks/useDisplay';
import { ARTICLES } from '../../../services/reference';
import type { Routes } from '../../navigation/routes';
import { Page } from '../../Page';

export function ArticleScreen({ route }: { route: RouteProp<Routes, 'article'> }) {
  const display = useDisplay();
  const article = ARTICLES[route.params.article];
  return <Page title={article.title} list={<Passages passages={article.passages(display)} />} />;
}
