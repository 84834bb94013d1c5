import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsOnline } from '../features/networkSlice';
import { languageSaved, selectUnsavedLanguage } from '../features/preferencesSlice';
import { selectIsSignedIn } from '../features/sessionSlice';
import { useUpdateMeMutation } from '../services/usersApi';

/**
 * Saves a language that the user chose to their account, which the server uses for mail. It is sent
 * once, so that two phones with different languages do not keep overwriting each other.
 */
export function useAccountLanguageSync() {
  const dispatch = useDispatch();
  const language = useSelector(selectUnsavedLanguage);
  const isSignedIn = useSelector(selectIsSignedIn);
  const isOnline = useSelector(selectIsOnline);
  const [updateMe] = useUpdateMeMutation();

  useEffect(() => {
    if (!language || !isSignedIn || !isOnline) return;
    updateMe({ language }).then(({ error }) => {
      if (!error) dispatch(languageSaved(language));
    });
  }, [dispatch, isOnline, isSignedIn, language, updateMe]);
}
