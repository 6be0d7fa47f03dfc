import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Star from 'lucide-react-native/icons/star';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Photo, UnavailablePhoto } from '../../components/photos/Photo';
import { TextButton } from '../../components/TextButton';
import { Touchable } from '../../components/Touchable';
import { usePhotoStore } from '../../data/photos/PhotoProvider';
import { t } from '../../i18n';
import { createThemedStyles, radii, spacing } from '../../theme';

const CARD_PADDING = 6;

function UploadBadge({ status }) {
  const styles = useStyles();
  const isSyncing = useStore(usePhotoStore(), state => state.isSyncing);

  if (status === 'rejected') {
    return (
      <Badge
        icon={CloudAlert}
        tone="danger"
        label={t('photos.rejected.badge')}
        style={styles.uploadBadge}
      />
    );
  }
  return status === 'pendingUpload' ? (
    <Badge
      icon={CloudUpload}
      tone="warning"
      label={t(isSyncing ? 'photos.uploading' : 'photos.waiting')}
      style={styles.uploadBadge}
    />
  ) : null;
}

/** The photo at `index` of `count`, with its actions. The first one is the cover. */
export function PhotoTile({
  photo,
  index,
  count,
  onOpen,
  onMakeCover,
  onRemove,
}) {
  const styles = useStyles();
  const number = index + 1;

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={t('photos.photo', { number, count })}
        onPress={onOpen}
        style={styles.photo}
      >
        <Photo photo={photo} fallback={<UnavailablePhoto />} />
      </Touchable>
      <UploadBadge status={photo.status} />
      <View style={styles.actions}>
        {index === 0 ? (
          <Badge icon={Star} tone="accent" label={t('photos.cover')} />
        ) : (
          <TextButton
            label={t('photos.makeCover')}
            aria-label={t('photos.makeCoverLabel', { number })}
            onPress={onMakeCover}
            style={styles.coverButton}
          />
        )}
        <IconButton
          icon={Trash2}
          label={t('photos.remove.action', { number })}
          color="textMuted"
          background={null}
          onPress={onRemove}
        />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: spacing.hair,
    padding: CARD_PADDING,
    paddingBottom: spacing.hair,
  },
  photo: {
    aspectRatio: 3 / 2,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
  uploadBadge: {
    position: 'absolute',
    top: spacing.gap,
    left: spacing.gap,
    pointerEvents: 'none',
  },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: CARD_PADDING,
    marginRight: -CARD_PADDING,
  },
  coverButton: { flexShrink: 1 },
}));
