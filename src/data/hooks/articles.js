import { useMemo } from 'react';

import { useContent } from './content';

/** Lists the articles of one kind in the editors' order. The list is empty until they have loaded. */
export function useArticles(kind) {
  const { items } = useContent('articles');
  return useMemo(
    () => (items ?? []).filter(article => article.kind === kind),
    [items, kind],
  );
}
