import { t } from '../../i18n';
import { Touchable } from '../Touchable';

/** One value of the setup card. It reads as "Fork air, 86 psi", and is read-only without `onPressField`. */
export function FieldCell({
  fieldName,
  valueText,
  onPressField,
  ...touchableProps
}) {
  return (
    <Touchable
      aria-label={`${t(`setup.fields.${fieldName}`)}, ${valueText ?? t('common.notSet')}`}
      disabled={!onPressField}
      onPress={() => onPressField(fieldName)}
      {...touchableProps}
    />
  );
}
