import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { ArticlesPlaceholder } from '../../components/ArticlesPlaceholder';
import { ChipFilter } from '../../components/ChipFilter';
import { ListCard } from '../../components/List';
import { ScreenFrame, useScrollProps } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useArticles } from '../../data/hooks/articles';
import { groupByInitial } from '../../domain/articles';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { ArticleRow } from './ArticleRow';

function listLetterOptions(groups) {
  return [
    { value: null, label: t('knowHow.glossary.allLetters') },
    ...groups.map(({ letter }) => ({ value: letter, label: letter })),
  ];
}

function renderGroup({ item: { letter, articles } }) {
  return (
    <View>
      <Text role="heading" variant="heading" style={styles.letter}>
        {letter}
      </Text>
      <ListCard>
        {articles.map(article => (
          <ArticleRow key={article.id} article={article} />
        ))}
      </ListCard>
    </View>
  );
}

export function GlossaryScreen() {
  const groups = groupByInitial(useArticles('glossary'));
  const scrollProps = useScrollProps();
  const [selectedLetter, setSelectedLetter] = useState(null);

  const selectedGroup = groups.find(group => group.letter === selectedLetter);

  return (
    <ScreenFrame header={<ScreenHeader title={t('knowHow.lists.glossary')} />}>
      <ChipFilter
        label={t('knowHow.glossary.letters')}
        options={listLetterOptions(groups)}
        value={selectedLetter}
        onChange={setSelectedLetter}
      />
      <FlatList
        key={selectedLetter}
        {...scrollProps}
        initialNumToRender={3}
        data={selectedGroup ? [selectedGroup] : groups}
        keyExtractor={group => group.letter}
        renderItem={renderGroup}
        ListEmptyComponent={ArticlesPlaceholder}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  letter: { padding: spacing.small },
});
