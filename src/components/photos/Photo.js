import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { usePhotoUri } from '../../data/photos/PhotoProvider';
import { t } from '../../i18n';
import { sizes, spacing, useTheme } from '../../theme';
import { Text } from '../Text';

function PhotoImage({ uri, resizeMode = 'cover', fallback = null, children }) {
  const [failedUri, setFailedUri] = useState(null);

  if (uri === failedUri) {
    return fallback;
  }

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Image
        source={{ uri }}
        resizeMode={resizeMode}
        accessibilityIgnoresInvertColors
        onError={() => setFailedUri(uri)}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

function OwnPhoto({ photo, fallback = null, ...imageProps }) {
  const { data: uri, isPending } = usePhotoUri(photo);

  if (isPending) {
    return null;
  }
  return uri ? (
    <PhotoImage uri={uri} fallback={fallback} {...imageProps} />
  ) : (
    fallback
  );
}

/**
 * Fills its parent with one of the rider's photos (`{id, bikeId}`) or a public
 * one (`{id, url, thumbnailUrl}`). `children` overlay it, and `fallback` shows
 * when it cannot be loaded.
 */
export function Photo({ photo, isThumbnail = false, ...imageProps }) {
  return photo.url ? (
    <PhotoImage
      uri={isThumbnail ? photo.thumbnailUrl : photo.url}
      {...imageProps}
    />
  ) : (
    <OwnPhoto photo={photo} {...imageProps} />
  );
}

/** The `fallback` for a photo that has no drawing behind it. */
export function UnavailablePhoto() {
  const { colors } = useTheme();

  return (
    <View style={[StyleSheet.absoluteFill, styles.unavailable]}>
      <ImageOff size={sizes.iconLarge} color={colors.textMuted} />
      <Text variant="caption" color="textMuted" align="center">
        {t('photos.unavailable')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  unavailable: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tight,
  },
});
