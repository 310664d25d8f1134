import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isConnectionError } from '../../../api/client';
import Button from '../../../components/Button';
import { DOUBLE_TAP_MS } from '../../../config/limits';
import { useDialog } from '../../../context/DialogContext';
import { useDevice } from '../../../context/ServicesContext';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { isAwaitingApproval } from '../../../domain/documents';
import { isOverReturnLimit } from '../../../domain/drafts';
import { useGuardedAction } from '../../../hooks/useGuardedAction';
import { spacing } from '../../../styles/theme';
import { sleep } from '../../../utils/async';

const DocumentActions = ({ document }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { documents, refresh } = useWorkspace();
  const { haptics } = useDevice();
  const dialog = useDialog();

  const showFailure = (error, { offlineTitle, title }) => {
    if (!isConnectionError(error)) return dialog.showError(error, title);
    haptics.playError();
    return dialog.inform({
      icon: 'cloud-offline-outline',
      tone: 'warning',
      title: offlineTitle,
      message: t('document.keptOnPhone'),
    });
  };

  // Approve appears where Send was, so it waits until a double tap on Send is over.
  const [handleSend, isSending] = useGuardedAction(async () => {
    try {
      const [{ status }] = await Promise.all([documents.send(document.id), sleep(DOUBLE_TAP_MS)]);
      if (status === 'rejected') haptics.playError();
      else haptics.playSuccess();
    } catch (error) {
      showFailure(error, {
        offlineTitle: t('document.connectionNeededToSend'),
        title: t('document.notSent'),
      });
    }
  });

  const [handleApprove, isApproving] = useGuardedAction(async () => {
    try {
      await Promise.all([documents.approve(document.id), sleep(DOUBLE_TAP_MS)]);
      haptics.playSuccess();
      refresh();
    } catch (error) {
      showFailure(error, {
        offlineTitle: t('document.connectionNeededToApprove'),
        title: t('document.notApproved'),
      });
    }
  });

  const handleSave = async () => {
    try {
      await documents.save(document.id);
      haptics.playSuccess();
      navigation.goBack();
    } catch (error) {
      dialog.showError(error, t('document.notSaved'));
    }
  };

  const handleCopy = () => navigation.replace('Document', { documentId: documents.copyToDraft(document) });

  if (isAwaitingApproval(document)) {
    return (
      <Button
        icon="checkmark"
        label={t('document.approve')}
        isBusy={isSending || isApproving}
        onPress={handleApprove}
      />
    );
  }

  if (document.status === 'approved' || document.status === 'rejected') {
    return (
      <View style={styles.row}>
        <Button
          variant="outline"
          label={t('document.copy')}
          isDisabled={isSending || isApproving}
          onPress={handleCopy}
          style={styles.button}
        />
        <Button
          label={t('common.done')}
          isBusy={isSending || isApproving}
          onPress={() => navigation.goBack()}
          style={styles.button}
        />
      </View>
    );
  }

  return (
    <View style={styles.row}>
      <Button
        variant="outline"
        label={t('document.saveDraft')}
        isDisabled={document.lineCount === 0 || isSending}
        onPress={handleSave}
        style={styles.button}
      />
      <Button
        icon="send-outline"
        label={t('document.send')}
        isDisabled={document.lineCount === 0 || isOverReturnLimit(document)}
        isBusy={isSending || document.status === 'sending'}
        onPress={handleSend}
        style={styles.button}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.gap },
  button: { flexGrow: 1, flexShrink: 1 },
});

export default DocumentActions;
