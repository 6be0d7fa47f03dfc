import { ArticleScreen } from '../../screens/Article/ArticleScreen';
import { ArticleListScreen } from '../../screens/KnowHow/ArticleListScreen';
import { GlossaryScreen } from '../../screens/KnowHow/GlossaryScreen';

export const KNOW_HOW_ROUTES = [
  { name: 'Article', component: ArticleScreen },
  { name: 'ArticleList', component: ArticleListScreen },
  { name: 'Glossary', component: GlossaryScreen },
];
