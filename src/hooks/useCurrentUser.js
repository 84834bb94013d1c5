import { useSelector } from 'react-redux';
import { selectUser } from '../features/sessionSlice';

/** @returns {import('../services/usersApi').User} Never null on a signed-in screen. */
export const useCurrentUser = () => useSelector(selectUser);
