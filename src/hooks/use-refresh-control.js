import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useDispatch } from 'react-redux';

import { refetchAll } from '../store/api/api';
import { colors } from '../theme';

export function useRefreshControl() {
  const dispatch = useDispatch();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh() {
    setIsRefreshing(true);
    await dispatch(refetchAll());
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      colors={[colors.primary]}
      refreshing={isRefreshing}
      tintColor={colors.primary}
      onRefresh={refresh}
    />
  );
}
