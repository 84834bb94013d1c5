import express from 'express';
import { DECLINE_REASONS, renderCheckoutPage, renderExpiredPage } from './checkoutPage.js';

export function getCheckoutPath(processorRef) {
  return `/dev/checkout/${processorRef}`;
}

function redirectToMerchant({ params }, response, { returnUrl }) {
  response.redirect(303, `${returnUrl}?payment_id=${params.processorRef}`);
}

/** Serves the fake processor's hosted checkout. A POST without `declineCode` approves the payment. */
export function createCheckoutRouter({ findPayment, approvePayment, declinePayment }) {
  function loadUnpaidPayment(request, response, next) {
    const payment = findPayment(request.params.processorRef);
    if (!payment) return response.status(404).send(renderExpiredPage());
    if (payment.status !== 'unpaid') return redirectToMerchant(request, response, payment);

    response.locals.payment = payment;
    return next();
  }

  function showCheckout(_request, response) {
    response.send(renderCheckoutPage(response.locals.payment));
  }

  function submitCheckout(request, response) {
    const { processorRef } = request.params;
    const failureReason = DECLINE_REASONS.get(request.body?.declineCode);
    if (failureReason) declinePayment(processorRef, failureReason);
    else approvePayment(processorRef);

    redirectToMerchant(request, response, response.locals.payment);
  }

  const router = express.Router();
  router
    .route(getCheckoutPath(':processorRef'))
    .get(loadUnpaidPayment, showCheckout)
    .post(loadUnpaidPayment, express.urlencoded(), submitCheckout);
  return router;
}
