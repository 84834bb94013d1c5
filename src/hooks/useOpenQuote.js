import { useNavigation, useRoute } from '@react-navigation/native';

const NO_DESTINATION = {
  recipientId: undefined,
  handle: undefined,
  payeeId: undefined,
  paymentReference: undefined,
  expectedName: undefined,
  expectedAccountNumber: undefined,
};

/** Returns the params that say why a destination is being chosen, for the choice's next screen. */
export function useChoiceParams() {
  const { isPicking, scheduleLeadDays } = useRoute().params ?? {};
  return { isPicking, scheduleLeadDays };
}

/**
 * Returns a function that opens SendQuote for `{ recipientId }` or `{ handle }`. On a route with
 * the param `isPicking`, it returns to the open draft instead, which keeps its amount.
 */
export function useOpenQuote() {
  const navigation = useNavigation();
  const { isPicking, scheduleLeadDays } = useChoiceParams();
  return (destination) =>
    isPicking
      ? navigation.popTo('SendQuote', { ...NO_DESTINATION, ...destination }, { merge: true })
      : navigation.navigate('SendQuote', { ...destination, scheduleLeadDays });
}
