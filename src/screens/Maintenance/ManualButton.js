import BookOpen from 'lucide-react-native/icons/book-open';

import { Button } from '../../components/Button';
import { t } from '../../i18n';

export function ManualButton(buttonProps) {
  return (
    <Button
      isCompact
      variant="secondary"
      icon={BookOpen}
      label={t('maintenance.manual')}
      {...buttonProps}
    />
  );
}
