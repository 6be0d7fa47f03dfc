import { useNavigation } from '@react-navigation/native';

const ARTICLE_IDS = {
  psi: 'air-pressure',
  secondaryPsi: 'second-air-chamber',
  springRate: 'spring-rate',
  sagMm: 'sag',
  tokens: 'volume-spacer',
  rebound: 'rebound',
  hsr: 'high-speed-rebound',
  lsc: 'low-speed-compression',
  hsc: 'high-speed-compression',
  compressionOrigin: 'click-origin',
  tirePsi: 'tire-pressure',
};

/** Returns `openGlossary(parameter)`, which opens the entry for a parameter of SETUP_FIELDS. */
export function useGlossary() {
  const navigation = useNavigation();

  return function openGlossary(parameter) {
    navigation.navigate('Article', { articleId: ARTICLE_IDS[parameter] });
  };
}
