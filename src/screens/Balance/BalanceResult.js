import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';

import { ArticleLink } from '../../components/ArticleLink';
import { SagHintRow } from '../../components/balance/SagHintRow';
import { useSagCheck } from '../../components/balance/useSagCheck';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { MaxPressureNotice } from '../../components/setup/MaxPressureNotice';
import { findNextAdjustment } from '../../domain/balance';
import { t } from '../../i18n';
import { BalanceHero } from './BalanceHero';
import { CorrectionSheet } from './CorrectionSheet';
import { ReboundRow } from './ReboundRow';
import { SagComparison } from './SagComparison';

export function BalanceResult({ header, bike, setup, balance }) {
  const openSagCheck = useSagCheck(bike);
  const [shownCorrection, setShownCorrection] = useState(null);
  const adjustment = findNextAdjustment(balance);
  const cappedHints = balance.sagHints.filter(
    hint => hint.needsChange && hint.reachedMaxPsi !== null,
  );

  function startAdjustment() {
    if (adjustment.correction) {
      setShownCorrection(adjustment.correction);
    } else {
      openSagCheck([adjustment.position]);
    }
  }

  return (
    <Screen
      header={header}
      footer={
        adjustment ? (
          <Button
            label={t('balance.adjust', { position: adjustment.position })}
            onPress={startAdjustment}
          />
        ) : null
      }
    >
      <BalanceHero bike={bike} balance={balance} />
      <SagComparison assessments={balance.assessments} />
      <ListCard>
        {balance.sagHints.length === 0 && !balance.cause ? (
          <ListRow
            icon={Check}
            tone="success"
            title={t('balance.sagMatches')}
            subtitle={t('balance.sagMatchesHint')}
          />
        ) : null}
        {balance.sagHints.map(hint => (
          <SagHintRow
            key={hint.position}
            assessment={hint}
            needsChange={hint.needsChange}
          />
        ))}
        <ReboundRow setup={setup} rebound={balance.rebound} />
      </ListCard>
      {cappedHints.map(({ position }) => (
        <MaxPressureNotice key={position} bike={bike} position={position} />
      ))}
      <ArticleLink
        articleId="balance-front-and-rear"
        label={t('balance.article')}
      />
      {shownCorrection ? (
        <CorrectionSheet
          bike={bike}
          setup={setup}
          correction={shownCorrection}
          onClose={() => setShownCorrection(null)}
        />
      ) : null}
    </Screen>
  );
}
