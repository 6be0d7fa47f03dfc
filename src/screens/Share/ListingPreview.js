import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ListingDetails } from '../../components/explore/ListingDetails';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useBikePhotos } from '../../data/photos/useBikePhotos';
import { t } from '../../i18n';
import { spacing } from '../../theme';

/** The bike's page in Explore, built from local records and the name in `form`. */
export function ListingPreview({ bike, setup, form }) {
  const navigation = useNavigation();
  const photos = useBikePhotos(bike).filter(
    photo => photo.status !== 'rejected',
  );
  const ownerDisplayName = useWatch({
    control: form.control,
    name: 'displayName',
  });

  return (
    <>
      <View style={styles.titleRow}>
        <Text
          role="heading"
          variant="label"
          color="textMuted"
          style={styles.title}
        >
          {t('sharing.preview')}
        </Text>
        <TextButton
          label={t(photos.length > 0 ? 'sharing.editPhotos' : 'photos.add')}
          onPress={() => navigation.navigate('Photos', { bikeId: bike.id })}
        />
      </View>
      <ListingDetails listing={{ bike, setup, photos, ownerDisplayName }} />
      <Notice
        icon={Lock}
        title={t('sharing.neverShared.title')}
        message={t('sharing.neverShared.message')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.tight,
    marginBottom: -spacing.gap,
  },
  title: { flex: 1 },
});
