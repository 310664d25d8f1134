import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Icon from '../components/Icon';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import { colors, readableColumn, sizes, spacing } from '../styles/theme';

/** Tabs take the width of their labels, where the stock bar's equal widths would cut the long ones. */
const TabBar = ({ state, descriptors, navigation, insets }) => {
  const fontSize = useWindowDimensions().width < sizes.regularPhoneWidth ? 10 : 11;

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { title, iconName } = descriptors[route.key].options;
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'secondary';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={title}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name)}
              style={styles.tab}
            >
              <Icon name={isSelected ? iconName : `${iconName}-outline`} size={24} color={color} />
              <Text
                variant={isSelected ? 'captionStrong' : 'caption'}
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1}
                style={[styles.label, { fontSize }]}
              >
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  tabs: { ...readableColumn, flexDirection: 'row', paddingHorizontal: spacing.xs },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingBottom: 6,
  },
  label: { maxWidth: '100%' },
});

export default TabBar;
