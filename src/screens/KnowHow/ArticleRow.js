import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../components/ListRow';
import { formatArticleTitle, typesetText } from '../../i18n/formatArticle';

/** A row of a ListCard that opens an article. An empty `subtitle` shows its summary. */
export function ArticleRow({ article, subtitle }) {
  const navigation = useNavigation();

  return (
    <ListRow
      title={formatArticleTitle(article)}
      subtitle={subtitle || typesetText(article.summary)}
      onPress={() => navigation.navigate('Article', { articleId: article.id })}
    />
  );
}
