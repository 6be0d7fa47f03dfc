import UserRoundX from 'lucide-react-native/icons/user-round-x';
import Users from 'lucide-react-native/icons/users';

import { Button } from '../../components/Button';
import { EmptyState, NeedsConnection } from '../../components/EmptyState';
import { ListCard } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { useToast } from '../../components/overlays/ToastProvider';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useBlocks, useModeration } from '../../data/hooks/explore';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/format';

function BlockRow({ block }) {
  const showToast = useToast();
  const { deleteBlock } = useModeration();

  const name = block.displayName || t('explore.unnamedOwner');

  const [unblockRider, isUnblocking] = useAction(async () => {
    await deleteBlock(block.id);
    showToast(t('explore.blockedRiders.unblocked', { name }));
  });

  return (
    <ListRow
      icon={UserRoundX}
      tone="neutral"
      title={name}
      subtitle={t('explore.blockedRiders.since', {
        date: formatDate(block.createdAt),
      })}
      trailing={
        <Button
          isCompact
          variant="secondary"
          label={t('explore.blockedRiders.unblock')}
          aria-label={t('explore.blockedRiders.unblockLabel', { name })}
          isBusy={isUnblocking}
          onPress={unblockRider}
        />
      }
    />
  );
}

function BlockList() {
  const { data: blocks, isPending, isError, isFetching, refetch } = useBlocks();

  if (isPending) {
    return <Skeleton heights={[72, 72]} />;
  }
  if (isError) {
    return (
      <NeedsConnection
        message={t('explore.blockedRiders.offline')}
        isRetrying={isFetching}
        onRetry={refetch}
      />
    );
  }
  if (blocks.length === 0) {
    return (
      <EmptyState
        icon={Users}
        title={t('explore.blockedRiders.empty.title')}
        message={t('explore.blockedRiders.empty.message')}
      />
    );
  }

  return (
    <>
      <ListCard>
        {blocks.map(block => (
          <BlockRow key={block.id} block={block} />
        ))}
      </ListCard>
      <Text variant="caption" color="textMuted" align="center">
        {t('explore.blockedRiders.hint')}
      </Text>
    </>
  );
}

export function BlockedRidersScreen() {
  return (
    <Screen header={<ScreenHeader title={t('explore.blockedRiders.title')} />}>
      <BlockList />
    </Screen>
  );
}
