import { useNavigation } from '@react-navigation/native';
import Code from 'lucide-react-native/icons/code';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { ListCard } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { useToast } from '../../components/overlays/ToastProvider';
import { useServices } from '../../data/AppProvider';
import { t } from '../../i18n';

const LEGAL_ICONS = { privacy: ShieldCheck, terms: FileText };

function SupportRow() {
  const { config, links } = useServices();
  const showToast = useToast();
  const { appVersion, supportEmail } = config;

  function composeEmail() {
    const subject = t('account.support.subject', { version: appVersion });
    links
      .openUrl(`mailto:${supportEmail}?subject=${encodeURIComponent(subject)}`)
      .catch(() =>
        showToast(t('account.support.noMailApp', { supportEmail }), {
          isError: true,
        }),
      );
  }

  return (
    <ListRow
      icon={Mail}
      tone="neutral"
      title={t('account.support.title')}
      subtitle={supportEmail}
      trailing={null}
      onPress={composeEmail}
    />
  );
}

export function AboutCard() {
  const navigation = useNavigation();

  return (
    <ListCard>
      <SupportRow />
      {Object.entries(LEGAL_ICONS).map(([documentName, icon]) => (
        <ListRow
          key={documentName}
          icon={icon}
          tone="neutral"
          title={t(`account.legal.${documentName}.title`)}
          onPress={() => navigation.navigate('Legal', { documentName })}
        />
      ))}
      <ListRow
        icon={Code}
        tone="neutral"
        title={t('account.licenses.title')}
        onPress={() => navigation.navigate('Licenses')}
      />
    </ListCard>
  );
}
