import { useNavigation } from '@react-navigation/native';

import { TextButton } from './TextButton';

/** A link to a Know-how article. */
export function ArticleLink({ articleId, label }) {
  const navigation = useNavigation();

  return (
    <TextButton
      role="link"
      label={label}
      onPress={() => navigation.navigate('Article', { articleId })}
    />
  );
}
