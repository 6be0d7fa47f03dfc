import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sun from 'lucide-react-native/icons/sun';

import { Notice } from '../../components/Notice';
import { EditableSetup } from '../../components/setup/EditableSetup';
import { SetupFooter } from '../../components/setup/SetupFooter';
import { SetupValues } from '../../components/setup/SetupValues';
import { Text } from '../../components/Text';
import { diffSetups } from '../../domain/setupChanges';
import { t } from '../../i18n';
import { TONES } from '../../theme';
import { ConditionLayer } from './ConditionLayer';
import { LimitNotes } from './LimitNotes';

function PlanPreview({ bike, activeSetup, plan }) {
  const { operation, setup, limitedValues } = plan;
  const tone = setup.condition === 'wet' ? 'wet' : 'accent';

  return (
    <>
      <SetupValues
        bike={bike}
        setup={setup}
        changes={diffSetups(activeSetup, setup)}
        tone={tone}
      />
      <LimitNotes limitedValues={limitedValues} />
      <SetupFooter setup={setup}>
        <Text variant="captionStrong" color={TONES[tone].foreground}>
          {t(`wet.preview.${operation}`, { name: setup.name })}
        </Text>
      </SetupFooter>
    </>
  );
}

/** The values for `condition`: a read-only preview of its `plan` if it is the other condition, else the active setup. */
export function ConditionValues({ bike, activeSetup, condition, plan }) {
  const isOtherCondition = condition !== activeSetup.condition;

  if (isOtherCondition && plan) {
    return (
      <ConditionLayer
        condition={condition}
        hasNotes={plan.limitedValues.length > 0}
      >
        <PlanPreview bike={bike} activeSetup={activeSetup} plan={plan} />
      </ConditionLayer>
    );
  }

  return (
    <ConditionLayer
      condition={condition}
      hasNotes={isOtherCondition || plan !== null}
    >
      {isOtherCondition ? (
        <Notice
          icon={Sun}
          tone="warning"
          title={t('wet.missingBase.title')}
          message={t('wet.missingBase.message')}
        />
      ) : null}
      {plan ? (
        <Notice
          icon={RefreshCw}
          tone="wet"
          title={t('wet.outdated.title')}
          message={t('wet.outdated.message')}
        />
      ) : null}
      <EditableSetup bike={bike} setup={activeSetup} />
    </ConditionLayer>
  );
}
