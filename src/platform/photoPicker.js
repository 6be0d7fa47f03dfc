import { launchImageLibrary } from 'react-native-image-picker';

export const photoPicker = {
  /**
   * Opens the system photo picker for at most `limit` photos. The returned
   * URIs are temporary files.
   *
   * @returns {Promise<{status: 'picked' | 'canceled' | 'denied', uris: string[]}>}
   */
  async pickPhotos(limit) {
    const { didCancel, errorCode, errorMessage, assets } =
      await launchImageLibrary({ mediaType: 'photo', selectionLimit: limit });
    if (didCancel) {
      return { status: 'canceled', uris: [] };
    }
    if (errorCode === 'permission') {
      return { status: 'denied', uris: [] };
    }
    if (errorCode) {
      throw new Error(`Photo picker failed (${errorCode}): ${errorMessage}`);
    }
    // The document picker that older Android versions use ignores selectionLimit.
    const uris = assets.slice(0, limit).map(asset => asset.uri);
    return { status: 'picked', uris };
  },
};
