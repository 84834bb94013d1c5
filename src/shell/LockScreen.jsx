import { StatusBar } from 'expo-status-bar';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../components/buttons/Button';
import { EmptyState } from '../components/feedback/EmptyState';
import { Logo } from '../components/graphics/Logo';
import { Notice } from '../components/feedback/Notice';
import { ThemeProvider } from '../components/layout/ThemeProvider';
import { appUnlocked } from '../features/appLockSlice';
import { useAuthentication } from '../hooks/useAuthentication';
import { useIsAppActive } from '../hooks/useIsAppActive';
import { signOut } from '../services/signOut';
import { ButtonRow } from '../components/buttons/ButtonRow';
import { FullScreenMessage } from './FullScreenMessage';
import { LockedSupport } from './LockedSupport';

function exitApp() {
  BackHandler.exitApp();
  return true;
}

export function LockScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const authenticate = useAuthentication();
  const isAppActive = useIsAppActive();
  const [hasFailed, setHasFailed] = useState(false);
  const [isSupportVisible, setIsSupportVisible] = useState(false);
  const hasPromptedRef = useRef(false);

  function handleAuthentication(result) {
    setHasFailed(result === 'failed');
    // A phone without a passcode has nothing to check; useMoneyAction refuses its money actions.
    if (result === 'succeeded' || result === 'noPasscode') dispatch(appUnlocked());
  }

  const requestUnlock = () => authenticate(t('shell.lock.prompt')).then(handleAuthentication);
  const requestFirstUnlock = useEffectEvent(requestUnlock);

  // The system refuses a biometric prompt from an app that is still launching or in the background.
  useEffect(() => {
    if (!isAppActive || hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    requestFirstUnlock();
  }, [isAppActive]);

  useEffect(() => {
    Keyboard.dismiss();
    const subscriptions = [
      // A linked screen behind the lock can focus its first field.
      Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss()),
      // Android's Back button would otherwise pop the screens behind the lock.
      BackHandler.addEventListener('hardwareBackPress', exitApp),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return (
    <ThemeProvider scheme="dark" className="absolute inset-0">
      <StatusBar style="light" />
      {isSupportVisible ? (
        <LockedSupport onClose={() => setIsSupportVisible(false)} />
      ) : (
        <FullScreenMessage
          footer={
            <>
              {hasFailed ? (
                <Notice tone="negative" message={t('errors.device_authentication_failed')} />
              ) : null}
              <Button icon="finger-print" label={t('shell.lock.unlock')} onPress={requestUnlock} />
              <ButtonRow>
                <Button
                  variant="link"
                  label={t('common.support')}
                  onPress={() => setIsSupportVisible(true)}
                />
                <Button
                  variant="link"
                  label={t('common.signOut')}
                  onPress={() => dispatch(signOut())}
                />
              </ButtonRow>
            </>
          }
        >
          <EmptyState
            graphic={<Logo size={120} />}
            title={t('shell.lock.title')}
            message={t('shell.lock.message')}
          />
        </FullScreenMessage>
      )}
    </ThemeProvider>
  );
}
