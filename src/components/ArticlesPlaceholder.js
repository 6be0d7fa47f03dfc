import BookOpen from 'lucide-react-native/icons/book-open';

import { useContent } from '../data/hooks/content';
import { t } from '../i18n';
import { EmptyState, NeedsConnection } from './EmptyState';
import { Skeleton } from './Skeleton';

/** Says why there are no articles to show: they are loading, need a connection or don't exist. */
export function ArticlesPlaceholder() {
  const { items, hasFailed, refresh } = useContent('articles');

  if (items) {
    return (
      <EmptyState
        icon={BookOpen}
        title={t('knowHow.empty.title')}
        message={t('knowHow.empty.message')}
      />
    );
  }
  return hasFailed ? (
    <NeedsConnection message={t('knowHow.offline')} onRetry={refresh} />
  ) : (
    <Skeleton heights={[156, 116, 192]} />
  );
}
