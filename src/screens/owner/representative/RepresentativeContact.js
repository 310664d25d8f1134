import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import IconDisc from '../../../components/IconDisc';
import Text from '../../../components/Text';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { buildCallUrl } from '../../../domain/links';
import { useMessageComposer } from '../../../hooks/owner/useMessageComposer';
import { useLinkOpener } from '../../../hooks/useLinkOpener';
import { spacing } from '../../../styles/theme';

const RepresentativeContact = ({ representative }) => {
  const { t } = useTranslation();
  const { format } = useWorkspace();
  const openLink = useLinkOpener();
  const composeMessage = useMessageComposer();

  return (
    <View role="group" aria-label={representative.name} style={styles.contact}>
      <View style={styles.identity}>
        <IconDisc name="person-outline" size={56} />
        <View style={styles.titles}>
          <Text variant="heading" role="heading">
            {representative.name}
          </Text>
          <Text color="secondary" selectable>
            {format.code(representative.phone)}
          </Text>
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          icon="call-outline"
          label={t('representative.call')}
          onPress={() => openLink(buildCallUrl(representative.phone))}
          style={styles.action}
        />
        <Button
          variant="outline"
          icon="chatbubble-outline"
          label={t('representative.message')}
          onPress={() => composeMessage(representative)}
          style={styles.action}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  contact: { gap: spacing.card, padding: spacing.card },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '45%' },
});

export default RepresentativeContact;
