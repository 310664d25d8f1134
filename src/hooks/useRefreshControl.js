import { RefreshControl } from 'react-native';
import { colors } from '../styles/theme';
import { useGuardedAction } from './useGuardedAction';

/** The `refreshControl` of a scroll view, spinning only for a refresh that the user pulled. */
export const useRefreshControl = (onRefresh) => {
  const [handleRefresh, isRefreshing] = useGuardedAction(onRefresh);
  return (
    onRefresh && (
      <RefreshControl refreshing={isRefreshing} onRefresh={handleRefresh} colors={[colors.primary]} />
    )
  );
};
