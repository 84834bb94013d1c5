// The case closes when its request is priced, declined or expires.
export const otcCaseTypes = { otc_request: { queue: 'otc' } };
