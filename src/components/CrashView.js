import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../styles/theme';
import EmptyState from './EmptyState';

const CrashView = ({ onRetry }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.screen}>
      <EmptyState
        icon="construct-outline"
        tone="danger"
        title={t('crash.title')}
        message={t('crash.message')}
        actionLabel={t('crash.action')}
        onAction={onRetry}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, padding: spacing.gutter, backgroundColor: colors.page },
});

export default CrashView;
