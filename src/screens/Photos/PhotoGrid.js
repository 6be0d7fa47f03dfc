import { useNavigation } from '@react-navigation/native';
import chunk from 'lodash/chunk';
import { View } from 'react-native';

import { Columns } from '../../components/Columns';
import { PhotoTile } from './PhotoTile';

/** The cover at full width, then the other photos in two columns. */
export function PhotoGrid({ photos, onMakeCover, onRemove }) {
  const navigation = useNavigation();

  const [coverTile, ...otherTiles] = photos.map((photo, index) => (
    <PhotoTile
      key={photo.id}
      photo={photo}
      index={index}
      count={photos.length}
      onOpen={() =>
        navigation.navigate('PhotoViewer', { photos, initialIndex: index })
      }
      onMakeCover={() => onMakeCover(photo)}
      onRemove={() => onRemove(photo)}
    />
  ));

  return (
    <>
      {coverTile}
      {chunk(otherTiles, 2).map(([leftTile, rightTile = <View />]) => (
        <Columns key={leftTile.key}>
          {leftTile}
          {rightTile}
        </Columns>
      ))}
    </>
  );
}
