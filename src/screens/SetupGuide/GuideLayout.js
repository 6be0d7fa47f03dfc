import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { sizes, spacing } from '../../theme';
import { STEPS } from './guidePages';
import { StepProgress } from './StepProgress';

/**
 * A page of the guide. `action` holds the props of its main button, and
 * `label` replaces "Step 2 of 4". A sag check has no progress bar.
 */
export function GuideLayout({
  pager,
  isSagCheck = false,
  label,
  heading,
  introduction,
  action,
  scrollRef,
  children,
}) {
  const { step } = pager.page;
  const stepCount = STEPS.length;
  const stepNumber = step === 'summary' ? stepCount : STEPS.indexOf(step) + 1;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(heading);
  }, [heading]);

  return (
    <Screen
      ref={scrollRef}
      header={
        <>
          <ScreenHeader
            isModal
            title={t(isSagCheck ? 'guide.sagCheckTitle' : 'guide.title')}
          />
          {isSagCheck ? null : <StepProgress stepNumber={stepNumber} />}
        </>
      }
      footer={
        <View style={styles.footer}>
          {pager.goBack ? (
            <IconButton
              icon={ChevronLeft}
              label={t('guide.previous')}
              size={sizes.button}
              onPress={pager.goBack}
            />
          ) : null}
          <Button
            label={action.label ?? t(`guide.next.${pager.nextPageId}`)}
            style={styles.mainButton}
            {...action}
          />
        </View>
      }
    >
      <View style={styles.heading}>
        <Text variant="label" color="textMuted" numberOfLines={1}>
          {label ?? t('guide.step', { stepNumber, stepCount })}
        </Text>
        <Text role="heading" variant="title">
          {heading}
        </Text>
        <Text color="textMuted">{introduction}</Text>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: {
    gap: spacing.hair,
    marginTop: spacing.tight,
    paddingHorizontal: spacing.tight,
  },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  mainButton: { flex: 1 },
});
