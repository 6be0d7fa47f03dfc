import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useArticles } from '../../data/hooks/articles';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { KIND_ICONS } from './articleIcons';

function KindTile({ kind, routeName }) {
  const navigation = useNavigation();
  const articles = useArticles(kind);

  return (
    <Touchable onPress={() => navigation.navigate(routeName, { kind })}>
      <Card style={styles.tile}>
        <IconTile icon={KIND_ICONS[kind]} />
        <View>
          <Text variant="bodyStrong">{t(`knowHow.lists.${kind}`)}</Text>
          <Text variant="caption" color="textMuted">
            {t('knowHow.entryCount', { count: articles.length })}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

export function KindTiles() {
  return (
    <Columns gap={spacing.small}>
      <KindTile kind="tip" routeName="ArticleList" />
      <KindTile kind="glossary" routeName="Glossary" />
      <KindTile kind="manual" routeName="ArticleList" />
    </Columns>
  );
}

const styles = StyleSheet.create({
  tile: { padding: 14, paddingRight: spacing.hair },
});
