import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { LabelText } from '../../components/form/LabelText';
import { Notice } from '../../components/Notice';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Touchable } from '../../components/Touchable';
import { getFieldConstraints } from '../../domain/recordSchemas';
import {
  getFieldName,
  listCompressionFieldNames,
} from '../../domain/setupFields';
import { t } from '../../i18n';
import { sizes, spacing } from '../../theme';
import { needsRecount } from './settingHint';
import { useGlossary } from './useGlossary';

export function OriginField({ setupForm, position }) {
  const openGlossary = useGlossary();
  const { form, draft, setField } = setupForm;
  const fieldName = getFieldName(position, 'compressionOrigin');
  const dialNames = listCompressionFieldNames(position);
  const options = getFieldConstraints('setup', fieldName).options.map(
    origin => ({ value: origin, label: t(`editor.origin.${origin}`) }),
  );

  function selectOrigin(origin) {
    setField(fieldName, origin);
    // The range of a count depends on its origin.
    form.trigger(dialNames);
  }

  return (
    <View style={styles.field}>
      <Touchable
        role="link"
        onPress={() => openGlossary('compressionOrigin')}
        style={styles.label}
      >
        <LabelText
          isLink
          label={t('editor.origin.label')}
          variant="caption"
          color="textMuted"
        />
      </Touchable>
      <SegmentedControl
        label={t('editor.origin.label')}
        options={options}
        value={draft[fieldName]}
        onChange={selectOrigin}
      />
      {dialNames.some(name => needsRecount(name, setupForm)) ? (
        <Notice
          icon={TriangleAlert}
          tone="warning"
          title={t('editor.origin.checkTitle')}
          message={t('editor.origin.checkMessage', {
            origin: t(`setup.origins.${draft[fieldName]}`),
          })}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.gap, paddingBottom: spacing.medium },
  label: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginBottom: -spacing.medium,
  },
});
