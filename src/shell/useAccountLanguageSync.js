import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../features/networkSlice';
import { selectUser } from '../features/sessionSlice';
import { useUpdateMeMutation } from '../services/usersApi';

/** Keeps the account's language, which the server uses for push and mail, equal to the app's. */
export function useAccountLanguageSync() {
  const { language } = useTranslation().i18n;
  const accountLanguage = useSelector((state) => selectUser(state)?.language);
  const isOnline = useSelector(selectIsOnline);
  const [updateMe] = useUpdateMeMutation();

  useEffect(() => {
    if (isOnline && accountLanguage && accountLanguage !== language) updateMe({ language });
  }, [accountLanguage, isOnline, language, updateMe]);
}
