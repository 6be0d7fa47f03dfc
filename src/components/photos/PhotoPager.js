import clamp from 'lodash/clamp';
import { FlatList, View } from 'react-native';

/** Pages sideways through `photos`. Each page is `pageWidth` wide and holds `renderPhoto(photo, index)`. */
export function PhotoPager({
  ref,
  photos,
  pageWidth,
  initialIndex = 0,
  isScrollEnabled = true,
  renderPhoto,
  onIndexChange,
}) {
  function handleScroll({ nativeEvent }) {
    const nearestIndex = Math.round(nativeEvent.contentOffset.x / pageWidth);
    onIndexChange(clamp(nearestIndex, 0, photos.length - 1));
  }

  return (
    <FlatList
      ref={ref}
      horizontal
      pagingEnabled
      scrollEnabled={isScrollEnabled}
      showsHorizontalScrollIndicator={false}
      data={photos}
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      windowSize={3}
      getItemLayout={(data, index) => ({
        index,
        length: pageWidth,
        offset: pageWidth * index,
      })}
      renderItem={({ item, index }) => (
        <View style={{ width: pageWidth }}>{renderPhoto(item, index)}</View>
      )}
      onScroll={handleScroll}
    />
  );
}
