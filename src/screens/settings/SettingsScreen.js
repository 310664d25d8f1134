import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import IconDisc from '../../components/IconDisc';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { useDialog } from '../../context/DialogContext';
import { useServices } from '../../context/ServicesContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { useLanguagePicker } from '../../hooks/useLanguagePicker';
import { colors } from '../../styles/theme';

const SettingsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { session, device } = useServices();
  const { user, company, format, forceSync, countUnsentItems } = useWorkspace();
  const { languageName, pickLanguage } = useLanguagePicker();
  const dialog = useDialog();

  const [handleForceSync, isSyncing] = useGuardedAction(async () => {
    const error = await forceSync();
    if (error) {
      dialog.showError(error, t('settings.syncFailed'));
    } else {
      device.haptics.playSuccess();
      dialog.inform({ icon: 'checkmark', tone: 'success', title: t('settings.synced') });
    }
  });

  const [handleSignOut] = useGuardedAction(async () => {
    const unsentCount = countUnsentItems();
    const isConfirmed = await dialog.confirm({
      icon: 'log-out-outline',
      tone: 'danger',
      title: t('settings.signOutQuestion'),
      message:
        unsentCount > 0 ? t('settings.signOutUnsent', { count: unsentCount }) : t('settings.signOutHint'),
      confirmLabel: t('settings.signOut'),
    });
    if (isConfirmed) await session.signOut().catch((error) => dialog.showError(error, t('settings.signOut')));
  });

  return (
    <Screen title={t('settings.title')}>
      <ScrollContent>
        <RowGroup>
          <ListRow
            icon="person-outline"
            title={user.displayName}
            subtitle={format.join(t(`roles.${user.role}`), format.code(user.login))}
          />
          <ListRow
            icon="business-outline"
            iconTone="neutral"
            title={company.name}
            subtitle={company.address}
          />
        </RowGroup>
        <RowGroup>
          <ListRow
            icon="language-outline"
            title={t('settings.language')}
            subtitle={languageName}
            hasChevron
            onPress={pickLanguage}
          />
          <ListRow
            icon="key-outline"
            title={t('password.title')}
            hasChevron
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <ListRow
            leading={<IconDisc name="sync-outline" />}
            title={t('settings.forceSync')}
            subtitle={user.role === 'rep' ? t('settings.forceSyncRepHint') : t('settings.forceSyncOwnerHint')}
            trailing={
              isSyncing && <ActivityIndicator color={colors.primary} aria-label={t('common.loading')} />
            }
            onPress={handleForceSync}
          />
        </RowGroup>
        <RowGroup variant="danger">
          <ListRow
            icon="log-out-outline"
            iconTone="danger"
            title={t('settings.signOut')}
            titleColor="danger"
            onPress={handleSignOut}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
};

export default SettingsScreen;
