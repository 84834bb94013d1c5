import { useNavigation, useRoute } from '@react-navigation/native';

const NO_DESTINATION = {
  recipientId: undefined,
  handle: undefined,
  payeeId: undefined,
  paymentReference: undefined,
  expectedName: undefined,
  expectedAccountNumber: undefined,
};

/**
 * Returns a function that opens SendQuote for `{ recipientId }` or `{ handle }`. On a route with
 * the param `isPicking`, it returns to the open draft instead, which keeps its amount.
 */
export function useOpenQuote() {
  const navigation = useNavigation();
  const isPicking = useRoute().params?.isPicking;
  return (destination) =>
    isPicking
      ? navigation.popTo('SendQuote', { ...NO_DESTINATION, ...destination }, { merge: true })
      : navigation.navigate('SendQuote', destination);
}
