import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../AppProvider';

const QUERY_KEY = ['notificationPermission'];

/**
 * Returns `{permission, requestPermission}`. `permission` is 'granted', 'denied',
 * 'undetermined', or undefined while it loads. The rider is asked only once.
 */
export function useNotificationPermission() {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  const { data: permission, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => notifications.getPermission(),
  });

  // The rider can change the permission in the phone's settings.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => refetch());
    return () => subscription.remove();
  }, [refetch]);

  async function requestPermission() {
    if ((await notifications.getPermission()) === 'undetermined') {
      queryClient.setQueryData(
        QUERY_KEY,
        await notifications.requestPermission(),
      );
    }
  }

  return { permission, requestPermission };
}
