import { BlockedRidersScreen } from '../../screens/BlockedRiders/BlockedRidersScreen';
import { ListingScreen } from '../../screens/Listing/ListingScreen';
import { PhotosScreen } from '../../screens/Photos/PhotosScreen';
import { PhotoViewerScreen } from '../../screens/Photos/PhotoViewerScreen';
import { ShareScreen } from '../../screens/Share/ShareScreen';
import { TrySetupScreen } from '../../screens/TrySetup/TrySetupScreen';

export const EXPLORE_ROUTES = [
  { name: 'Photos', component: PhotosScreen },
  { name: 'PhotoViewer', component: PhotoViewerScreen, isModal: true },
  { name: 'Share', component: ShareScreen },
  { name: 'Listing', component: ListingScreen },
  { name: 'TrySetup', component: TrySetupScreen, isModal: true },
  { name: 'BlockedRiders', component: BlockedRidersScreen },
];
