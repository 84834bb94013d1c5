const ORIGIN_COUNTRY = 'AU';

export function buildTransactionPath({ countryCode }) {
  return `/transactions/type/${countryCode === ORIGIN_COUNTRY ? 'transfer' : 'inttransfer'}`;
}

export function buildTransaction(
  { reference, paymentReference, amount, currency, recipient, sender },
  debitAccountId,
) {
  return {
    amount,
    currency,
    requestingOrganisationTransactionReference: reference,
    descriptionText: paymentReference ?? reference,
    debitParty: [{ key: 'accountid', value: debitAccountId }],
    creditParty: buildParty(recipient),
    senderKyc: buildSenderKyc(sender),
    recipientKyc: { subjectName: { fullName: recipient.name } },
    ...(recipient.countryCode !== ORIGIN_COUNTRY && {
      internationalTransferInformation: {
        originCountry: ORIGIN_COUNTRY,
        receivingCountry: recipient.countryCode,
        deliveryMethod: recipient.method === 'cash' ? 'agent' : 'directtoaccount',
      },
    }),
  };
}

/** One number can have a wallet with several providers, so the request names the chosen one. */
export function buildRoutingHeaders({ method, providerCode }) {
  if (method !== 'mobile_money') return {};
  return {
    'X-Account-Holding-Institution-Identifier-Type': 'organisationid',
    'X-Account-Holding-Institution-Identifier': providerCode,
  };
}

export function buildAccountNamePath(account) {
  const party = buildParty(account);
  const separator = party.length === 1 ? '/' : '@';
  const identifiers = party.map(({ key, value }) => key + separator + encodeURIComponent(value));
  return `/accounts/${identifiers.join('$')}/accountname`;
}

function buildParty({ countryCode, method, accountNumber, providerCode }) {
  if (method !== 'bank') return [{ key: 'msisdn', value: accountNumber }];

  // The protocol has no key for a BSB, and a sort code is its equivalent.
  const bankKey = countryCode === ORIGIN_COUNTRY ? 'sortcode' : 'swiftbic';
  return [
    { key: 'bankaccountno', value: accountNumber },
    { key: bankKey, value: providerCode },
  ];
}

function buildSenderKyc({ legalName, dob, address }) {
  return {
    subjectName: { fullName: legalName },
    dateOfBirth: dob,
    postalAddress: {
      addressLine1: address.line1,
      city: address.suburb,
      stateProvince: address.state,
      postalCode: address.postcode,
      country: ORIGIN_COUNTRY,
    },
  };
}
