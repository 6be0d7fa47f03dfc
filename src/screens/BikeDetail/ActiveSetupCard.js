import CloudRain from 'lucide-react-native/icons/cloud-rain';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sun from 'lucide-react-native/icons/sun';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { BalanceBadge } from '../../components/balance/BalanceBadge';
import { Notice } from '../../components/Notice';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SetupCard } from '../../components/setup/SetupCard';
import { Text } from '../../components/Text';
import { diffSetups } from '../../domain/setupChanges';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { t } from '../../i18n';
import { sizes, spacing } from '../../theme';
import { useSelectedCondition } from './ConditionProvider';
import { LimitNotes } from './LimitNotes';

const CONDITION_OPTIONS = [
  { value: 'dry', label: t('wet.conditions.dry'), icon: Sun },
  {
    value: 'wet',
    label: t('wet.conditions.wet'),
    icon: CloudRain,
    fillColor: 'wet',
  },
];

const CardHeading = memo(function CardHeading({ bike, setup }) {
  const isLargeText = useIsLargeText();

  return (
    <View style={isLargeText ? styles.stackedHeading : styles.heading}>
      <View style={!isLargeText && styles.title}>
        <Text variant="label" color="textMuted">
          {t('bikeDetail.activeSetup')}
        </Text>
        <Text role="heading" variant="subheading">
          {setup.name}
        </Text>
      </View>
      <BalanceBadge bike={bike} setup={setup} />
    </View>
  );
});

function buildPreview(activeSetup, { operation, setup, limitedValues }) {
  return {
    label: t(`wet.preview.${operation}`, { name: setup.name }),
    changes: diffSetups(activeSetup, setup),
    tone: setup.condition === 'wet' ? 'wet' : 'accent',
    footnote: <LimitNotes limitedValues={limitedValues} />,
  };
}

/** The active setup, or a preview from `plans` while the toggle is on the other condition. */
export function ActiveSetupCard({ bike, activeSetup, plans }) {
  const [condition, setCondition] = useSelectedCondition();

  const plan = plans[condition];
  const isActiveCondition = condition === activeSetup.condition;
  const isPreview = !isActiveCondition && plan !== null;
  const isBaseMissing = !isActiveCondition && plan === null;
  const isOutdated = isActiveCondition && plan !== null;

  return (
    <SetupCard
      bike={bike}
      setup={isPreview ? plan.setup : activeSetup}
      preview={isPreview ? buildPreview(activeSetup, plan) : null}
    >
      <CardHeading bike={bike} setup={activeSetup} />
      <View style={styles.toggle}>
        <SegmentedControl
          label={t('wet.toggle')}
          options={CONDITION_OPTIONS}
          value={condition}
          onChange={setCondition}
        />
      </View>
      {isBaseMissing ? (
        <Notice
          icon={Sun}
          tone="warning"
          title={t('wet.missingBase.title')}
          message={t('wet.missingBase.message')}
        />
      ) : null}
      {isOutdated ? (
        <Notice
          icon={RefreshCw}
          tone="wet"
          title={t('wet.outdated.title')}
          message={t('wet.outdated.message')}
        />
      ) : null}
    </SetupCard>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.tight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
  },
  stackedHeading: { alignItems: 'flex-start', gap: spacing.small },
  title: { flex: 1 },
  toggle: { marginHorizontal: -spacing.tight, marginBottom: spacing.hair },
});
