import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, readableColumn, spacing } from '../styles/theme';
import Card from './Card';

const TITLE_WIDTHS = ['70%', '50%', '80%', '60%', '45%'];

const Skeleton = () => {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {TITLE_WIDTHS.map((width) => (
        <Card key={width} style={styles.row}>
          <View style={styles.disc} />
          <View style={styles.lines}>
            <View style={[styles.line, { width }]} />
            <View style={[styles.line, styles.faintLine]} />
          </View>
          <View style={[styles.line, styles.amount]} />
        </Card>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: {
    ...readableColumn,
    flex: 1,
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.card,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  disc: { width: 40, height: 40, borderRadius: radius.pill, backgroundColor: colors.grey },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: 12, borderRadius: radius.pill, backgroundColor: colors.border },
  faintLine: { width: '35%', backgroundColor: colors.grey },
  amount: { width: 56 },
});

export default Skeleton;
