import { useNavigation } from '@react-navigation/native';

/** Returns `openSagCheck(positions)`, which opens the guide's sag step for one position or both. */
export function useSagCheck(bike) {
  const navigation = useNavigation();

  return function openSagCheck(positions) {
    navigation.navigate('SetupGuide', {
      bikeId: bike.id,
      step: 'sag',
      position: positions.length === 1 ? positions[0] : undefined,
    });
  };
}
