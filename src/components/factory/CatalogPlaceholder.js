import { useCatalogStatus } from '../../data/hooks/catalog';
import { t } from '../../i18n';
import { NeedsConnection } from '../EmptyState';
import { Skeleton } from '../Skeleton';

/** Stands in for content that needs the catalog, until this phone has a copy. */
export function CatalogPlaceholder({ skeletonHeights }) {
  const { hasFailed, refresh } = useCatalogStatus();

  return hasFailed ? (
    <NeedsConnection message={t('factory.catalogOffline')} onRetry={refresh} />
  ) : (
    <Skeleton heights={skeletonHeights} />
  );
}
