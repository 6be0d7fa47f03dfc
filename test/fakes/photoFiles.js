/** `paths` holds the files that exist. */
export function createFakePhotoFiles() {
  const paths = new Set();
  return {
    paths,
    importPhoto: async (sourceUri, path) => paths.add(path),
    downloadPhoto: async (url, headers, path) => paths.add(path),
    hasPhoto: async path => paths.has(path),
    getPhotoUri: async path =>
      paths.has(path) ? `file:///photos/${path}` : null,
    getUploadPart: async path => new Blob([path], { type: 'image/jpeg' }),
    deletePhoto: async path => paths.delete(path),
    deleteDirectory: async directory =>
      [...paths]
        .filter(path => path.startsWith(`${directory}/`))
        .forEach(path => paths.delete(path)),
  };
}
