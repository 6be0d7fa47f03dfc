import { useState } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';

import { ArticlesPlaceholder } from '../../components/ArticlesPlaceholder';
import { Chip } from '../../components/Chip';
import { ListCard } from '../../components/List';
import { ScreenFrame, useScrollProps } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useArticles } from '../../data/hooks/articles';
import { groupByInitial } from '../../domain/articles';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { ArticleRow } from './ArticleRow';

/** Picks one of `letters`, or null for all of them. */
function LetterFilter({ letters, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={t('knowHow.glossary.letters')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.letters}
      >
        {[null, ...letters].map(letter => (
          <Chip
            key={String(letter)}
            role="radio"
            label={letter ?? t('knowHow.glossary.allLetters')}
            isSelected={letter === value}
            onPress={() => onChange(letter)}
          />
        ))}
      </ScrollView>
    </View>
  );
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
      <LetterFilter
        letters={groups.map(group => group.letter)}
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
  letters: {
    gap: 6,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.small,
  },
  letter: { padding: spacing.small },
});
