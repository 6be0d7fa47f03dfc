import Sparkles from 'lucide-react-native/icons/sparkles';
import { ActivityIndicator } from 'react-native';

import { ListCard } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { t } from '../../i18n';
import { useTheme } from '../../theme';

function describeStatus(status, colors) {
  switch (status) {
    case 'idle':
      return {
        title: t('guide.spring.ai.ask'),
        subtitle: t('guide.spring.ai.hint'),
      };
    case 'waiting':
      return {
        title: t('ai.waiting.title'),
        'aria-busy': true,
        trailing: <ActivityIndicator aria-hidden color={colors.accentText} />,
      };
    default:
      return {
        tone: 'warning',
        title: t(`ai.failures.${status}.title`),
        subtitle: t('guide.spring.ai.failureHint'),
      };
  }
}

/** Asks for an AI suggestion (the result of `useAiSuggestion`), or asks again after a failure. */
export function AiStartCard({ aiSuggestion: { status, requestSuggestion } }) {
  const { colors } = useTheme();

  if (status === 'ready') {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        icon={Sparkles}
        aria-live="polite"
        onPress={requestSuggestion}
        {...describeStatus(status, colors)}
      />
    </ListCard>
  );
}
