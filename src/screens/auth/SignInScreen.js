import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isConnectionError } from '../../api/client';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import Field from '../../components/Field';
import SegmentedControl from '../../components/SegmentedControl';
import Text from '../../components/Text';
import { useDialog } from '../../context/DialogContext';
import { useServices } from '../../context/ServicesContext';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { useLanguagePicker } from '../../hooks/useLanguagePicker';
import { useStore } from '../../hooks/useStore';
import { describeError } from '../../i18n/describeError';
import { colors, sizes, spacing } from '../../styles/theme';
import { toLatinDigits } from '../../utils/digits';

const TAX_ID_PATTERN = /^\d{9,12}$/;

const SignInScreen = () => {
  const { t, i18n } = useTranslation();
  const { session, device } = useServices();
  const { languageName, pickLanguage } = useLanguagePicker();
  const dialog = useDialog();
  const insets = useSafeAreaInsets();
  const expiredUser = useStore(session.store, (state) => state.expiredUser);
  const passwordRef = useRef(null);
  const [role, setRole] = useState(expiredUser?.role ?? 'owner');
  const [logins, setLogins] = useState({ owner: '', rep: '', [role]: expiredUser?.login ?? '' });
  const [password, setPassword] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [failure, setFailure] = useState(null);

  const isOwner = role === 'owner';
  const login = logins[role].trim();
  const isLoginValid = isOwner ? TAX_ID_PATTERN.test(login) : login !== '';

  const signIn = async (companyId) => {
    try {
      await session.signIn({ role, login, password, companyId, locale: i18n.language });
    } catch (error) {
      if (error.code !== 'supplier_choice_required') throw error;
      const options = error.extensions.suppliers.map(({ id, name }) => ({ value: id, label: name }));
      const selectedId = await dialog.choose({ title: t('signIn.chooseSupplier'), options });
      if (selectedId) await signIn(selectedId);
    }
  };

  const [handleSubmit, isSubmitting] = useGuardedAction(async () => {
    setIsSubmitted(true);
    setFailure(null);
    if (!isLoginValid || password === '') return;
    await signIn().catch((error) => {
      device.haptics.playError();
      setFailure(error);
    });
  });

  const handleChangeRole = (newRole) => {
    setRole(newRole);
    setIsSubmitted(false);
    setFailure(null);
  };

  const handleChangeLogin = (text) =>
    setLogins({ ...logins, [role]: isOwner ? toLatinDigits(text).replace(/\D/g, '') : text });

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingTop: insets.top + spacing.gap, paddingBottom: insets.bottom + spacing.lg },
        ]}
      >
        <View style={styles.language}>
          <Chip icon="language-outline" label={languageName} hasMenu onPress={pickLanguage} />
        </View>
        <View style={styles.form}>
          <View style={styles.brand}>
            <Image source={require('../../../assets/mark.png')} style={styles.mark} aria-hidden />
            <Text variant="hero" role="heading">
              {t('appName')}
            </Text>
            <Text variant="large" color="secondary" isCentered>
              {isOwner ? t('signIn.ownerTagline') : t('signIn.repTagline')}
            </Text>
          </View>
          {expiredUser && !failure && (
            <Banner tone="warning" icon="time-outline" message={t('signIn.sessionEnded')} />
          )}
          <SegmentedControl
            label={t('signIn.role')}
            value={role}
            onChange={handleChangeRole}
            options={[
              { value: 'owner', label: t('roles.owner') },
              { value: 'rep', label: t('roles.rep') },
            ]}
          />
          <Field
            key={role}
            label={isOwner ? t('signIn.taxId') : t('signIn.login')}
            icon={isOwner ? 'card-outline' : 'person-outline'}
            error={
              isSubmitted && !isLoginValid && t(isOwner ? 'signIn.taxIdInvalid' : 'signIn.loginRequired')
            }
            value={logins[role]}
            onChangeText={handleChangeLogin}
            inputMode={isOwner ? 'numeric' : 'text'}
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete="username"
            enterKeyHint="next"
            onSubmitEditing={() => passwordRef.current.focus()}
          />
          <Field
            ref={passwordRef}
            isPassword
            label={t('signIn.password')}
            icon="lock-closed-outline"
            error={isSubmitted && password === '' && t('signIn.passwordRequired')}
            value={password}
            onChangeText={setPassword}
            autoComplete="current-password"
            enterKeyHint="go"
            onSubmitEditing={handleSubmit}
          />
          {failure && (
            <Banner
              tone="danger"
              icon="alert-circle-outline"
              title={isConnectionError(failure) ? t('signIn.connectionNeeded') : describeError(failure, t)}
            />
          )}
          <Button label={t('signIn.submit')} isBusy={isSubmitting} onPress={handleSubmit} />
          <Text color="secondary" isCentered>
            {isOwner ? t('signIn.ownerHelp') : t('signIn.repHelp')}
          </Text>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  language: { alignItems: 'flex-end' },
  form: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.formWidth,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.card,
    paddingTop: spacing.gap,
    paddingBottom: spacing.xl,
  },
  brand: { alignItems: 'center', marginBottom: spacing.card },
  mark: { width: 76, height: 76, marginBottom: spacing.gap },
});

export default SignInScreen;
