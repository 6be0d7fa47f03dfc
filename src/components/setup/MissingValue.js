import { t } from '../../i18n';
import { Text } from '../Text';

export function MissingValue({ variant, canAdd }) {
  return (
    <Text variant={variant} color={canAdd ? 'accentText' : 'textMuted'}>
      {t(canAdd ? 'common.add' : 'common.noValue')}
    </Text>
  );
}
