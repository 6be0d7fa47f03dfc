import Info from 'lucide-react-native/icons/info';

import { ArticleLink } from '../../components/ArticleLink';
import { Card } from '../../components/Card';
import { CoilSagDiagram } from '../../components/drawings/coilDiagrams';
import { SagDiagram } from '../../components/drawings/SagDiagram';
import { ShockSagDiagram } from '../../components/drawings/ShockSagDiagram';
import { LocationHint } from '../../components/factory/LocationHint';
import { Notice } from '../../components/Notice';
import { StrokeForm } from '../../components/setup/StrokeForm';
import { TextButton } from '../../components/TextButton';
import { useBikeCharts } from '../../data/hooks/catalog';
import { useProfile, useUnits } from '../../data/hooks/records';
import { assessSag } from '../../domain/sagAssessment';
import {
  getFieldName,
  getSpringType,
  getTravelMm,
} from '../../domain/setupFields';
import { t } from '../../i18n';
import { GuideLayout } from './GuideLayout';
import { listSagActions } from './sagActions';
import { SagAdvice } from './SagAdvice';
import { SagCard } from './SagCard';
import { useScrollOnKeyboard } from './useScrollOnKeyboard';

const ARTICLE_IDS = { air: 'set-your-sag', coil: 'set-up-a-coil' };
const SHOCK_DIAGRAMS = { air: ShockSagDiagram, coil: CoilSagDiagram };

function StrokeQuestion({ form, pager, ...layoutProps }) {
  return (
    <GuideLayout
      pager={pager}
      heading={t('guide.stroke.heading')}
      introduction={t('guide.stroke.introduction')}
      action={{
        label: t('guide.sag.skip', { position: 'shock' }),
        variant: 'secondary',
        onPress: pager.goForward,
      }}
      {...layoutProps}
    >
      <Card>
        <StrokeForm bike={form.bike} />
      </Card>
      <LocationHint position="shock" questionName="travelMm" />
    </GuideLayout>
  );
}

function SagMeasurement({ form, pager, ...layoutProps }) {
  const { bike, draft } = form;
  const { position } = pager.page;
  const { style } = useProfile();
  const units = useUnits();
  const charts = useBikeCharts(bike);
  const { scrollRef, onLayout } = useScrollOnKeyboard();

  const springType = getSpringType(bike, position);
  // A coil fork has stanchions, so it is measured like an air spring.
  const MeasurementDiagram =
    position === 'fork' ? SagDiagram : SHOCK_DIAGRAMS[springType];
  const isEyeToEye = MeasurementDiagram === CoilSagDiagram;
  const assessment = form.getError(getFieldName(position, 'sagMm'))
    ? null
    : assessSag({ setup: draft, bike, style, charts }, position);
  const [mainAction, ...otherActions] = listSagActions(assessment, {
    form,
    pager,
    units,
  });

  return (
    <GuideLayout
      pager={pager}
      heading={t('guide.sag.heading', { position })}
      introduction={t(
        isEyeToEye ? 'guide.sag.coilIntroduction' : 'guide.sag.introduction',
      )}
      action={mainAction}
      scrollRef={scrollRef}
      {...layoutProps}
    >
      <MeasurementDiagram />
      <SagCard
        form={form}
        position={position}
        sagPercent={assessment?.sagPercent ?? null}
        onLayout={onLayout}
      />
      {assessment ? null : (
        <Notice
          icon={Info}
          title={t('guide.sag.preparation.title')}
          message={t(`guide.sag.preparation.${springType}`, { position })}
        />
      )}
      {assessment && assessment.status !== 'inRange' ? (
        <SagAdvice bike={bike} assessment={assessment}>
          {otherActions.map(({ label, onPress }) => (
            <TextButton key={label} label={label} onPress={onPress} />
          ))}
        </SagAdvice>
      ) : null}
      <ArticleLink
        articleId={ARTICLE_IDS[springType]}
        label={t(`guide.sag.articles.${springType}`)}
      />
    </GuideLayout>
  );
}

export function SagStep(props) {
  const travelMm = getTravelMm(props.form.bike, props.pager.page.position);
  return travelMm === null ? (
    <StrokeQuestion {...props} />
  ) : (
    <SagMeasurement {...props} />
  );
}
