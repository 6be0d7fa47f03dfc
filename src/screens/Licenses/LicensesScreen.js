import { FlatList, StyleSheet } from 'react-native';

import licenses from '../../assets/licenses.json';
import { ListCard } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { ScreenFrame, useScrollProps } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { spacing } from '../../theme';

export function LicensesScreen({ navigation }) {
  const scrollProps = useScrollProps();

  function renderPackage({ item: { name, license } }) {
    return (
      <ListCard>
        <ListRow
          title={name}
          subtitle={license}
          onPress={() => navigation.navigate('License', { packageName: name })}
        />
      </ListCard>
    );
  }

  return (
    <ScreenFrame header={<ScreenHeader title={t('account.licenses.title')} />}>
      <FlatList
        {...scrollProps}
        data={licenses.packages}
        keyExtractor={({ name }) => name}
        renderItem={renderPackage}
        ListHeaderComponent={
          <Text color="textMuted" style={styles.introduction}>
            {t('account.licenses.introduction')}
          </Text>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  introduction: { padding: spacing.tight },
});
