import licenses from '../../assets/licenses.json';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { t } from '../../i18n';

export function LicenseScreen({ route }) {
  const { packageName } = route.params;
  const { license, copyright, textIndex } = licenses.packages.find(
    ({ name }) => name === packageName,
  );

  return (
    <Screen header={<ScreenHeader title={t('account.licenses.detailTitle')} />}>
      <Card>
        <Text variant="label" color="accentText">
          {license}
        </Text>
        <Text role="heading" variant="heading">
          {packageName}
        </Text>
        {copyright ? <Text variant="bodyStrong">{copyright}</Text> : null}
        <Text selectable color="textMuted">
          {licenses.texts[textIndex] ||
            t('account.licenses.noText', { license })}
        </Text>
      </Card>
    </Screen>
  );
}
