import { PhotosScreen } from '../../screens/Photos/PhotosScreen';
import { PhotoViewerScreen } from '../../screens/Photos/PhotoViewerScreen';

export const EXPLORE_ROUTES = [
  { name: 'Photos', component: PhotosScreen },
  { name: 'PhotoViewer', component: PhotoViewerScreen, isModal: true },
];
