import { CommonActions, useNavigation } from '@react-navigation/native';

/** Returns a function that replaces the current flow with one screen, so that Back cannot re-enter it. */
export function useResultNavigation() {
  const navigation = useNavigation();

  return (name, params) =>
    navigation.dispatch((state) =>
      CommonActions.reset({ index: 1, routes: [state.routes[0], { name, params }] }),
    );
}
