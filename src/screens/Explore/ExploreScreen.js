import { useState } from 'react';

import { ScreenFrame } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { t } from '../../i18n';
import { FilterBar } from './FilterBar';
import { FilterSheet } from './FilterSheet';
import { ListingResults } from './ListingResults';
import { useExploreFilters } from './useExploreFilters';

export function ExploreScreen() {
  const filters = useExploreFilters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <ScreenFrame header={<TabHeader title={t('common.tabs.explore')} />}>
      <FilterBar filters={filters} onOpenSheet={() => setIsSheetOpen(true)} />
      <ListingResults filters={filters} />
      {isSheetOpen ? (
        <FilterSheet filters={filters} onClose={() => setIsSheetOpen(false)} />
      ) : null}
    </ScreenFrame>
  );
}
