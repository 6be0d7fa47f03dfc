import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { BikeTile } from '../../components/drawings/BikeTile';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { SyncBanner } from '../../components/SyncBanner';
import { useBikePhotos } from '../../data/photos/useBikePhotos';
import { MAX_PHOTOS_PER_BIKE } from '../../domain/photos';
import { t } from '../../i18n';
import { withBike } from '../../navigation/withBike';
import { PhotoGrid } from './PhotoGrid';
import { GalleryDeniedNotice, RejectedUploadNotice } from './photoNotices';
import { usePhotoActions } from './usePhotoActions';

function Photos({ bike }) {
  const photos = useBikePhotos(bike);
  const actions = usePhotoActions(bike);

  const max = MAX_PHOTOS_PER_BIKE;
  const freeSlotCount = max - photos.length;

  const footer =
    freeSlotCount > 0 ? (
      <Button
        icon={ImagePlus}
        label={t('photos.add')}
        isBusy={actions.isAdding}
        onPress={() => actions.addPhotos(freeSlotCount)}
      />
    ) : null;

  return (
    <Screen header={<ScreenHeader title={t('photos.title')} />} footer={footer}>
      <SyncBanner />
      {actions.isGalleryDenied ? <GalleryDeniedNotice /> : null}
      {photos.map((photo, index) =>
        photo.status === 'rejected' ? (
          <RejectedUploadNotice
            key={photo.id}
            photo={photo}
            index={index}
            onRetry={() => actions.retryUpload(photo)}
            onRemove={() => actions.removePhoto(photo)}
          />
        ) : null,
      )}
      {photos.length > 0 ? (
        <>
          <SectionLabel
            label={t('photos.count', {
              name: bike.name,
              count: photos.length,
              max,
            })}
          />
          <PhotoGrid
            photos={photos}
            onMakeCover={actions.makeCover}
            onRemove={actions.removePhoto}
          />
        </>
      ) : (
        <EmptyState
          illustration={<BikeTile bike={bike} style={styles.illustration} />}
          title={t('photos.empty.title')}
          message={t('photos.empty.message', { max })}
        />
      )}
      {freeSlotCount > 0 ? null : (
        <Notice icon={Images} title={t('photos.limitReached')} />
      )}
      <Footnote>
        {t(bike.isPublic ? 'photos.publicHint' : 'photos.privateHint')}
      </Footnote>
    </Screen>
  );
}

export const PhotosScreen = withBike(Photos);

const styles = StyleSheet.create({
  illustration: { alignSelf: 'stretch', height: 190 },
});
