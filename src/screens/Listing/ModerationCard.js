import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { ListCard } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { useConfirm } from '../../components/overlays/DialogProvider';
import { useToast } from '../../components/overlays/ToastProvider';
import { useModeration } from '../../data/hooks/explore';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { getOwnerName } from '../../i18n/formatListing';
import { ReportSheet } from './ReportSheet';

/** Report and Block. Either one hides the listing, so both return to Explore. */
export function ModerationCard({ listing }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const { reportListing, blockOwner } = useModeration();
  const reportForm = useForm({ defaultValues: { reason: null, comment: '' } });
  const [isReportOpen, setIsReportOpen] = useState(false);

  const name = getOwnerName(listing);

  async function sendReport(report) {
    await reportListing(listing.bike.id, report);
    setIsReportOpen(false);
    showToast(t('explore.report.done'));
    navigation.popTo('Tabs');
  }

  const [confirmBlock] = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('explore.block.title', { name }),
      message: t('explore.block.message'),
      confirmLabel: t('explore.block.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await blockOwner(listing.bike.id);
      showToast(t('explore.block.done', { name }));
      navigation.popTo('Tabs');
    }
  });

  return (
    <>
      <ListCard>
        <ListRow
          icon={Flag}
          tone="neutral"
          title={t('explore.report.action')}
          subtitle={t('explore.report.hint')}
          onPress={() => setIsReportOpen(true)}
        />
        <ListRow
          icon={Ban}
          tone="danger"
          title={t('explore.block.action', { name })}
          subtitle={t('explore.block.hint')}
          onPress={confirmBlock}
        />
      </ListCard>
      {isReportOpen ? (
        <ReportSheet
          form={reportForm}
          onSend={sendReport}
          onClose={() => setIsReportOpen(false)}
        />
      ) : null}
    </>
  );
}
