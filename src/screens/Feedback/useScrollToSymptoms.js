import { useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/** Brings the symptoms and the recommendation below them into view whenever that recommendation resizes the page. */
export function useScrollToSymptoms(hasRecommendation) {
  const scrollViewRef = useRef(null);
  const symptomsOffsetRef = useRef(0);
  const isMotionReduced = useReducedMotion();

  function handleContentSizeChange() {
    if (hasRecommendation) {
      scrollViewRef.current?.scrollTo({
        y: symptomsOffsetRef.current,
        animated: !isMotionReduced,
      });
    }
  }

  function handleSymptomsLayout({ nativeEvent }) {
    symptomsOffsetRef.current = nativeEvent.layout.y;
  }

  return { scrollViewRef, handleContentSizeChange, handleSymptomsLayout };
}
